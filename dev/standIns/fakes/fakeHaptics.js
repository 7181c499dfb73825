export function createFakeHaptics() {
  const playedEffects = [];
  const createPlayer = (effect) => async () => {
    playedEffects.push(effect);
  };

  return {
    playedEffects,
    playImpact: createPlayer('impact'),
    playSelection: createPlayer('selection'),
    playSuccess: createPlayer('success'),
    playError: createPlayer('error'),
  };
}
