import { Fragment, useState } from 'react';

import {
  Button,
  Card,
  Divider,
  IconButton,
  Notice,
  QueryState,
  Row,
  Screen,
  Text,
  useSnackbar,
} from '../../components';
import { OfflineBanner } from '../../components/offline/OfflineBanner';
import { AddPublicHolidaySheet } from '../../components/publicHolidays/AddPublicHolidaySheet';
import { PublicHolidayRow } from '../../components/publicHolidays/PublicHolidayRow';
import { RemovePublicHolidayDialog } from '../../components/publicHolidays/RemovePublicHolidayDialog';
import { STATE_LABELS } from '../../constants/labels/organisation';
import { useCurrentTime } from '../../hooks/useCurrentTime';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePublicHolidays } from '../../hooks/usePublicHolidays';
import { useSession } from '../../hooks/useSession';
import { getLocalDate } from '../../utils/dateTime';

function getYear(localDate) {
  return Number(localDate.slice(0, 4));
}

function YearSelector({ year, onChange }) {
  return (
    <Row spread>
      <IconButton icon="chevron-left" label="Previous year" onPress={() => onChange(year - 1)} />
      <Text role="heading" aria-level={2} aria-live="polite" variant="cardTitle" tabular>
        {year}
      </Text>
      <IconButton icon="chevron-right" label="Next year" onPress={() => onChange(year + 1)} />
    </Row>
  );
}

export function PublicHolidaysScreen({ navigation }) {
  const { state, timeZone } = useSession().organisation;
  const isOnline = useIsOnline();
  const showSnackbar = useSnackbar();
  const today = getLocalDate(useCurrentTime(), timeZone);
  const [year, setYear] = useState(getYear(today));
  const [isAdding, setIsAdding] = useState(false);
  const [holidayToRemove, setHolidayToRemove] = useState(null);
  const query = usePublicHolidays(year);

  function showAddedHoliday({ date }) {
    setIsAdding(false);
    setYear(getYear(date));
    showSnackbar('Holiday added');
  }

  return (
    <Screen
      title="Public holidays"
      toolbar={<YearSelector year={year} onChange={setYear} />}
      footer={
        <Button
          icon="plus"
          label="Add a public holiday"
          disabled={!isOnline}
          onPress={() => setIsAdding(true)}
        />
      }
      onRefresh={query.refetch}
    >
      <OfflineBanner message="Reconnect to add or remove holidays." updatedAt={query.dataUpdatedAt} />
      {state ? (
        <Notice
          icon="map-outline"
          title={STATE_LABELS[state]}
          message="Used for payroll exports, and for counting business days to an incident’s 5-day form."
        />
      ) : (
        <Notice
          tone="warning"
          title="Only national holidays"
          message="Choose your state or territory to get the rest."
          action={{ label: 'Choose', onPress: () => navigation.navigate('OrganisationEditor') }}
        />
      )}
      <QueryState hasOfflineBanner query={query}>
        {(holidays) => (
          <Card padded={false}>
            {holidays.map((holiday, index) => (
              <Fragment key={holiday.date}>
                {index > 0 && <Divider />}
                <PublicHolidayRow
                  holiday={holiday}
                  disabled={!isOnline}
                  onRemove={() => setHolidayToRemove(holiday)}
                />
              </Fragment>
            ))}
          </Card>
        )}
      </QueryState>
      {isAdding && <AddPublicHolidaySheet onDismiss={() => setIsAdding(false)} onAdded={showAddedHoliday} />}
      {holidayToRemove && (
        <RemovePublicHolidayDialog holiday={holidayToRemove} onDismiss={() => setHolidayToRemove(null)} />
      )}
    </Screen>
  );
}
