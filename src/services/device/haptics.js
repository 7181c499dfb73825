import * as Haptics from 'expo-haptics';

export const haptics = {
  playImpact: () => Haptics.impactAsync(Haptics.ImpactFeedbackStyle.Medium),
  playSelection: () => Haptics.selectionAsync(),
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
