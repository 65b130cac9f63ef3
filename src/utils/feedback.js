import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

/** Has the screen reader speak `message`. Unless it is queued, VoiceOver can cut it off. */
export function announceMessage(message) {
  if (Platform.OS === 'ios') {
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true });
  } else {
    AccessibilityInfo.announceForAccessibility(message);
  }
}

/** @param {'success' | 'error' | 'info'} type */
export function showToast(type, message) {
  Toast.show({ type, text1: message });
  announceMessage(message);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}

export function confirmSuccess(message) {
  playSuccessHaptic();
  showToast('success', message);
}
