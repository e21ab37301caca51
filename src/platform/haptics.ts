import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { HapticsService } from '../services/haptics';

export function createHapticsService(): HapticsService {
  return {
    playTick: () => void impactAsync(ImpactFeedbackStyle.Medium),
    playAlert: () => void notificationAsync(NotificationFeedbackType.Warning),
  };
}
