import { useStore } from 'zustand';

import { SwitchRow } from '../../src/components';
import { useServices } from '../../src/contexts/ServicesContext';
import { SLOW_DELAY_MS } from './faultSwitches';

export const FAULT_SWITCHES = [
  { name: 'isSlow', label: 'Slow', hint: `Every request waits ${SLOW_DELAY_MS / 1000} seconds.` },
  { name: 'isOffline', label: 'Offline', hint: 'No request reaches the server.' },
  { name: 'isRefusing', label: 'Refusing', hint: 'Every request gets a 409.' },
];

export function FaultSwitchList() {
  const { faultStore } = useServices();
  const faults = useStore(faultStore);

  return FAULT_SWITCHES.map(({ name, label, hint }) => (
    <SwitchRow
      key={name}
      label={label}
      hint={hint}
      value={faults[name]}
      onChange={(isOn) => faultStore.setState({ [name]: isOn })}
    />
  ));
}
