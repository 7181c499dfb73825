import { useNavigation } from '@react-navigation/native';

/** Returns the `{ label, icon, onPress }` of the forms that a worker opens from `shift`. */
export function useShiftActions({ id: shiftId, participantId }) {
  const navigation = useNavigation();

  return {
    caseNoteAction: {
      label: 'Add case note',
      icon: 'note-edit-outline',
      onPress: () => navigation.navigate('CaseNoteEditor', { participantId, shiftId }),
    },
    incidentAction: {
      label: 'Report incident',
      icon: 'shield-alert-outline',
      onPress: () => navigation.navigate('IncidentForm', { participantId, shiftId }),
    },
  };
}
