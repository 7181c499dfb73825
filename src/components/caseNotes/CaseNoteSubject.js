import { Card, Text } from '..';
import { PersonHeading } from '../people/PersonHeading';

/** Names the participant that a note is about, above one line of `detail`. */
export function CaseNoteSubject({ participantName, detail }) {
  return (
    <Card featured>
      <PersonHeading name={participantName}>
        <Text tone="secondary">{detail}</Text>
      </PersonHeading>
    </Card>
  );
}
