export function createFakeLinks() {
  const openedLinks = [];

  async function recordLink(link) {
    openedLinks.push(link);
    return true;
  }

  return {
    openedLinks,
    callPhone: (phoneNumber) => recordLink({ type: 'call', phoneNumber }),
    openDirections: (destination) => recordLink({ type: 'directions', ...destination }),
    openSettings: () => recordLink({ type: 'settings' }),
  };
}
