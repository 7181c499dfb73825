import { useQuery } from '@tanstack/react-query';

import { Card, EmptyState, QueryState, Text } from '../../src/components';
import { useServices } from '../../src/contexts/ServicesContext';
import { listEmails } from './devApi';

const REFETCH_INTERVAL_MS = 2000;
const MAX_EMAIL_COUNT = 20;

function renderEmail({ to, subject, text, code }, index) {
  return (
    <Card key={index} tone={code ? 'info' : 'neutral'}>
      <Text variant="caption">To {to}</Text>
      <Text variant="bodyStrong">{subject}</Text>
      <Text selectable variant={code ? 'keyNumber' : 'body'}>
        {code ?? text.trim()}
      </Text>
    </Card>
  );
}

export function EmailList() {
  const { devHttpClient } = useServices();
  const query = useQuery({
    queryKey: ['dev', 'emails'],
    queryFn: () => listEmails(devHttpClient),
    staleTime: 0,
    refetchInterval: REFETCH_INTERVAL_MS,
  });

  return (
    <QueryState compact query={query}>
      {(emails) =>
        emails.length > 0 ? (
          emails.slice(0, MAX_EMAIL_COUNT).map(renderEmail)
        ) : (
          <EmptyState
            compact
            icon="email-outline"
            title="No emails yet"
            message="Sign-in codes, invites and urgent alerts appear here."
          />
        )
      }
    </QueryState>
  );
}
