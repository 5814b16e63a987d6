import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';

import { logError } from './logError';
import type { FeedbackService, HapticType } from './types';

const HAPTIC_EFFECTS: Record<HapticType, () => Promise<void>> = {
  selection: () => selectionAsync(),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  error: () => notificationAsync(NotificationFeedbackType.Error),
};

export const deviceFeedback: FeedbackService = {
  playHaptic(type) {
    HAPTIC_EFFECTS[type]().catch(logError);
  },
  announceText: (text) => AccessibilityInfo.announceForAccessibility(text),
};
