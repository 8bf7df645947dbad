import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { Feel, Haptics } from '@/core/ports/device';

const FEELS: Record<Feel, () => Promise<void>> = {
  tap: () => impactAsync(ImpactFeedbackStyle.Light),
  back: () => impactAsync(ImpactFeedbackStyle.Heavy),
  rollover: () => notificationAsync(NotificationFeedbackType.Success),
  marker: () => notificationAsync(NotificationFeedbackType.Warning),
  refused: () => notificationAsync(NotificationFeedbackType.Error),
};

export const haptics: Haptics = { play: (feel) => void FEELS[feel]() };
