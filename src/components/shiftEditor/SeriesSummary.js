import { useState } from 'react';

import { Notice } from '..';
import { useServices } from '../../contexts/ServicesContext';
import { useTimeZone } from '../../hooks/useTimeZone';
import { getLocalDate } from '../../utils/dateTime';
import { formatDate } from '../../utils/dateTimeFormat';
import { formatRecurrence } from '../../utils/shiftEditorText';
import { getExtensionDates } from '../../utils/shiftRecurrence';
import { ExtendSeriesSheet } from './ExtendSeriesSheet';

/** Says how a saved shift repeats, and offers to extend its `series`. */
export function SeriesSummary({ series }) {
  const today = getLocalDate(useServices().clock.getCurrentTime(), useTimeZone());
  const extensionDates = getExtensionDates(series, today);
  const [isExtending, setIsExtending] = useState(false);

  return (
    <>
      <Notice
        icon="calendar-sync"
        title={formatRecurrence(series)}
        message={`Until ${formatDate(series.untilDate, 'dayMonthYear')}`}
        action={extensionDates && { label: 'Extend', onPress: () => setIsExtending(true) }}
      />
      {isExtending && (
        <ExtendSeriesSheet series={series} {...extensionDates} onDismiss={() => setIsExtending(false)} />
      )}
    </>
  );
}
