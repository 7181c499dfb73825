const SYDNEY_POSITION = { lat: -33.8688, lng: 151.2093, accuracyMetres: 12 };

export function createFakeLocation() {
  let accessStatus = 'granted';
  let promptResult = 'granted';
  let position = SYDNEY_POSITION;

  return {
    getAccessStatus: async () => accessStatus,
    async requestAccess() {
      if (accessStatus === 'undetermined' || accessStatus === 'denied') {
        accessStatus = await promptResult;
      }
      return accessStatus;
    },
    getCurrentPosition: async () => (['granted', 'approximate'].includes(accessStatus) ? position : null),

    setAccessStatus(status) {
      accessStatus = status;
    },
    /** Takes a status, or a promise for a prompt that is answered later. */
    setPromptResult(status) {
      promptResult = status;
    },
    /** Takes a position, null, or a promise for a position that arrives later. */
    setPosition(nextPosition) {
      position = nextPosition;
    },
  };
}
