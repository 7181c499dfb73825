import { createStore } from 'zustand/vanilla';

/**
 * Holds whether the API is believed reachable. The network service's report is a hint that a later
 * API response overrules, so a wrong report does not keep forms disabled.
 */
export function createConnectionStore() {
  return createStore((set) => ({
    isOnline: true,
    isReportedOnline: true,
    recordNetworkReport: (isOnline) => set({ isOnline, isReportedOnline: isOnline }),
    recordApiResponse: () => set({ isOnline: true }),
    recordApiFailure: () => set(({ isReportedOnline }) => ({ isOnline: isReportedOnline })),
  }));
}
