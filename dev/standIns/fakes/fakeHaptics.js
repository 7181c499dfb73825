export function createFakeHaptics() {
  const playedEffects = [];
  const createPlayer = (effect) => async () => {
    playedEffects.push(effect);
  };

  return {
    playedEffects,
    playSuccess: createPlayer('success'),
    playError: createPlayer('error'),
  };
}
