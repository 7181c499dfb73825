import { useStore } from 'zustand';

import { FormSection, SegmentedControl, useSnackbar } from '..';
import { useStores } from '../../contexts/StoresContext';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'Automatic' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function AppearanceCard() {
  const { appearance, setAppearance } = useStore(useStores().preferencesStore);
  const showSnackbar = useSnackbar();

  function changeAppearance(value) {
    setAppearance(value).catch(() => showSnackbar('This phone couldn’t save that setting'));
  }

  return (
    <FormSection title="Appearance">
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={changeAppearance}
      />
    </FormSection>
  );
}
