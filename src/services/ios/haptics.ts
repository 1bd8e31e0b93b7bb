import { impactAsync, notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import type { Haptics } from '../Haptics';

export const haptics: Haptics = {
  playSelection: () => selectionAsync(),
  playImpact: () => impactAsync(),
  playSuccess: () => notificationAsync(NotificationFeedbackType.Success),
};
