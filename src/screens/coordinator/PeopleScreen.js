import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button, Fab, Row, Screen, SearchField, SegmentedControl } from '../../components';
import { ParticipantList, UserList } from '../../components/people/PeopleLists';
import { CoordinatorHeader } from '../../navigation/CoordinatorHeader';

const KIND_OPTIONS = [
  { value: 'workers', label: 'Workers' },
  { value: 'participants', label: 'Participants' },
];

export function PeopleScreen({ navigation }) {
  const [kind, setKind] = useState('workers');
  const [searchText, setSearchText] = useState('');
  const PeopleList = kind === 'workers' ? UserList : ParticipantList;
  const addAction =
    kind === 'workers'
      ? { label: 'Invite worker', onPress: () => navigation.navigate('UserEditor') }
      : { label: 'Add participant', onPress: () => navigation.navigate('ParticipantEditor') };

  function selectKind(selectedKind) {
    setKind(selectedKind);
    setSearchText('');
  }

  const toolbar = (
    <>
      <SegmentedControl label="People to show" options={KIND_OPTIONS} value={kind} onChange={selectKind} />
      <Row wrap>
        <SearchField
          label="Search"
          aria-label={`Search ${kind}`}
          value={searchText}
          onChangeText={setSearchText}
          style={styles.search}
        />
        <Button
          variant="text"
          icon="file-import-outline"
          label="Import"
          aria-label={`Import ${kind}`}
          onPress={() => navigation.navigate('Import', { kind })}
        />
      </Row>
    </>
  );

  return (
    <Screen
      scrollable={false}
      header={<CoordinatorHeader title="People" />}
      toolbar={toolbar}
      fab={<Fab icon="account-plus" {...addAction} />}
    >
      <PeopleList searchText={searchText} onAdd={addAction.onPress} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: 160 },
});
