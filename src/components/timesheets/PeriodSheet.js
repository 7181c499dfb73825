import { usePayPeriods } from '../../hooks/usePayPeriods';
import { DateRangeSheet } from '..';

/** Chooses a range, with the pay periods as presets. A choice calls `onChange`, then `onDismiss`. */
export function PeriodSheet({ visible, range, onChange, onDismiss }) {
  const periods = usePayPeriods();

  function handleConfirm(chosenRange) {
    onChange(chosenRange);
    onDismiss();
  }

  return (
    <DateRangeSheet
      confirmsPreset
      visible={visible}
      title="Choose a period"
      initialRange={range}
      presets={Object.values(periods)}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
