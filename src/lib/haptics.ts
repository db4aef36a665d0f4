import { HapticFeedbackTypes, trigger } from 'react-native-haptic-feedback';
import type { Haptics, HapticType } from '@/services/services';

const FEEDBACK_TYPES: Record<HapticType, HapticFeedbackTypes> = {
  tap: HapticFeedbackTypes.impactLight,
  success: HapticFeedbackTypes.notificationSuccess,
  error: HapticFeedbackTypes.notificationError,
};

export const haptics: Haptics = {
  triggerFeedback: type => trigger(FEEDBACK_TYPES[type]),
};
