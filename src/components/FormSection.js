import { StyleSheet } from 'react-native';

import { SPACING } from '../constants/theme';
import { Card } from './Card';

/** A Card spaced for fields. Takes Card's props, usually `title` and `trailing`. */
export function FormSection({ style, ...cardProps }) {
  return <Card style={[styles.section, style]} {...cardProps} />;
}

const styles = StyleSheet.create({
  section: { gap: SPACING.md },
});
