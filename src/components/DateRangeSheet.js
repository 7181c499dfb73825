import { useState } from 'react';

import { useIsOnline } from '../hooks/useIsOnline';
import { getRangeError } from '../utils/dateRange';
import { Button } from './Button';
import { ChoiceChips } from './ChoiceChips';
import { DateInput } from './DateTimeFields';
import { Columns } from './Row';
import { SaveNotice } from './SaveNotice';
import { Sheet } from './Sheet';

function OpenDateRangeSheet({
  title = 'Choose dates',
  subtitle,
  initialRange,
  presets = [],
  confirmsPreset,
  confirmLabel = 'Apply',
  confirmIcon,
  onConfirm,
  onDismiss,
  needsConnection,
  isSaving,
  error,
  children,
}) {
  const [range, setRange] = useState({ from: initialRange.from, to: initialRange.to });
  const isBlockedOffline = !useIsOnline() && needsConnection;
  const rangeError = getRangeError(range);

  function selectPreset({ from, to }) {
    setRange({ from, to });
    if (confirmsPreset) {
      onConfirm({ from, to });
    }
  }

  const footer = (
    <>
      <SaveNotice isOffline={isBlockedOffline} error={error} onRetry={() => onConfirm(range)} />
      <Button
        label={confirmLabel}
        icon={confirmIcon}
        loading={isSaving}
        disabled={Boolean(rangeError || isBlockedOffline)}
        onPress={() => onConfirm(range)}
      />
    </>
  );

  return (
    <Sheet visible title={title} subtitle={subtitle} onDismiss={onDismiss} footer={footer}>
      {presets.length > 0 && (
        <ChoiceChips
          label="Period"
          options={presets.map((preset) => ({ value: preset, label: preset.label }))}
          value={presets.find(({ from, to }) => from === range.from && to === range.to)}
          onChange={selectPreset}
        />
      )}
      <Columns>
        <DateInput
          compact
          label="From"
          value={range.from}
          onChange={(from) => setRange({ from, to: from > range.to ? from : range.to })}
        />
        <DateInput
          compact
          label="To"
          value={range.to}
          minimumDate={range.from}
          error={rangeError}
          onChange={(to) => setRange({ ...range, to })}
        />
      </Columns>
      {children}
    </Sheet>
  );
}

/**
 * Chooses an inclusive `{ from, to }` of local dates. It starts from `initialRange` each time it opens.
 *
 * @param {object} props
 * @param {boolean} props.visible
 * @param {() => void} props.onDismiss
 * @param {{ from: string, to: string }} props.initialRange
 * @param {(range: { from: string, to: string }) => void} props.onConfirm The caller closes the sheet.
 * @param {{ label: string, from: string, to: string }[]} [props.presets]
 * @param {boolean} [props.confirmsPreset] Confirms as soon as a preset is pressed.
 * @param {string} [props.title]
 * @param {string} [props.subtitle]
 * @param {string} [props.confirmLabel]
 * @param {string} [props.confirmIcon]
 * @param {boolean} [props.needsConnection] Disables the confirm button offline.
 * @param {boolean} [props.isSaving]
 * @param {Error | null} [props.error]
 */
export function DateRangeSheet({ visible, ...sheetProps }) {
  return visible ? <OpenDateRangeSheet {...sheetProps} /> : null;
}
