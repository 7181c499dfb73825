import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { SegmentedControl, Sheet } from '../../src/components';
import { SPACING } from '../../src/constants/theme';
import { DemoUserList } from './DemoUserList';
import { EmailList } from './EmailList';
import { FaultSwitchList } from './FaultSwitchList';
import { SentPushList } from './SentPushList';

const SECTION_OPTIONS = [
  { value: 'users', label: 'Users' },
  { value: 'emails', label: 'Emails' },
  { value: 'push', label: 'Push' },
  { value: 'faults', label: 'Faults' },
];

export function DevMenuSheet({ visible, onDismiss }) {
  const [section, setSection] = useState('users');

  return (
    <Sheet visible={visible} onDismiss={onDismiss} title="Dev menu" scrollable={false}>
      <SegmentedControl
        label="Section"
        options={SECTION_OPTIONS}
        value={section}
        onChange={setSection}
        style={styles.sections}
      />
      <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
        {section === 'users' && <DemoUserList onSignIn={onDismiss} />}
        {section === 'emails' && <EmailList />}
        {section === 'push' && <SentPushList onTap={onDismiss} />}
        {section === 'faults' && <FaultSwitchList />}
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  sections: { marginHorizontal: SPACING.lg },
  content: { gap: SPACING.md, padding: SPACING.lg },
});
