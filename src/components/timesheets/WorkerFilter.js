import { useState } from 'react';

import { useUsers } from '../../hooks/useUsers';
import { buildPersonOptions, PickerSheet } from '..';
import { BannerMenuButton } from './PeriodBanner';

const ALL_WORKERS_LABEL = 'All workers';

/** Chooses one worker, or null for all. Deactivated workers are offered, since their hours remain. */
export function WorkerFilter({ worker, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { data: users = [] } = useUsers();
  const workers = users
    .filter(({ role, status }) => role === 'worker' && status !== 'pending')
    .map(({ id, name, active }) => ({ id, name, description: active ? undefined : 'Deactivated' }));
  const label = worker?.name ?? ALL_WORKERS_LABEL;

  return (
    <>
      <BannerMenuButton label={label} aria-label={`Worker, ${label}`} onPress={() => setIsOpen(true)} />
      <PickerSheet
        visible={isOpen}
        title="Worker"
        options={buildPersonOptions(workers, ALL_WORKERS_LABEL)}
        value={worker?.id ?? null}
        onSelect={(workerId) => onChange(workers.find(({ id }) => id === workerId) ?? null)}
        onDismiss={() => setIsOpen(false)}
      />
    </>
  );
}
