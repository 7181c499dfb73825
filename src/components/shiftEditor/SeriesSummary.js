import { useState } from 'react';

import { Notice } from '..';
import { formatDate } from '../../utils/dateTimeFormat';
import { formatRecurrence } from '../../utils/shiftEditorText';
import { ExtendSeriesSheet } from './ExtendSeriesSheet';

/** Says how a saved shift repeats, and offers to extend its `series`. */
export function SeriesSummary({ series }) {
  const [isExtending, setIsExtending] = useState(false);

  return (
    <>
      <Notice
        icon="calendar-sync"
        title={formatRecurrence(series)}
        message={`Until ${formatDate(series.untilDate, 'dayMonthYear')}`}
        action={{ label: 'Extend', onPress: () => setIsExtending(true) }}
      />
      {isExtending && <ExtendSeriesSheet series={series} onDismiss={() => setIsExtending(false)} />}
    </>
  );
}
