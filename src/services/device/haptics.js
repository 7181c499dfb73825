import * as Haptics from 'expo-haptics';

export const haptics = {
  playSuccess: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  playError: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
};
