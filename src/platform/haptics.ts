import { impactAsync, ImpactFeedbackStyle, notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import { ignoreError } from '../lib/concurrency/ignoreError';
import type { HapticsService } from '../services/haptics';

export function createHapticsService(): HapticsService {
  return {
    playTick: () => void impactAsync(ImpactFeedbackStyle.Medium).catch(ignoreError),
    playAlert: () => void notificationAsync(NotificationFeedbackType.Warning).catch(ignoreError),
  };
}
