import { EmptyState, QueryList, Screen, SectionTitle, SkeletonCards, Text } from '../../components';
import { EarlierOfferCard } from '../../components/cover/EarlierOfferCard';
import { OfferCard } from '../../components/cover/OfferCard';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useOfferRows } from '../../hooks/useOfferRows';
import { OFFERS_KEY, useOffers } from '../../hooks/useOffers';
import { useRefetchOnFocus } from '../../hooks/useRefetchOnFocus';

export function CoverOffersScreen({ navigation }) {
  const query = useOffers();
  const rows = useOfferRows(query.data);
  const now = useCurrentTime();
  useRefetchOnFocus(OFFERS_KEY);

  const emptyState = (
    <EmptyState
      compact={rows.length > 0}
      icon="inbox-outline"
      title="No open offers"
      message="You’ll get an alert when there’s a new one."
      action={{ label: 'See my shifts', onPress: () => navigation.navigate('Home') }}
    />
  );

  function renderRow({ item: { type, offer } }) {
    switch (type) {
      case 'card':
        return <OfferCard offer={offer} now={now} />;
      case 'heading':
        return <SectionTitle title="Earlier" />;
      case 'earlier':
        return <EarlierOfferCard offer={offer} />;
      default:
        return emptyState;
    }
  }

  return (
    <Screen title="Cover offers" scrollable={false}>
      <QueryList
        hasOfflineBanner
        query={query}
        items={rows}
        getItemType={({ type }) => type}
        renderItem={renderRow}
        skeleton={<SkeletonCards count={3} lineCount={4} />}
        empty={emptyState}
        header={
          <>
            <OfflineBanner message="Reconnect to accept or decline." updatedAt={query.dataUpdatedAt} />
            {rows[0]?.type === 'card' && (
              <Text tone="secondary" centered>
                The first to accept gets the shift.
              </Text>
            )}
          </>
        }
      />
    </Screen>
  );
}
