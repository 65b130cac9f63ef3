import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

/** @param {'success' | 'error' | 'info'} type */
export function showToast(type, message) {
  Toast.show({ type, text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function playSuccessHaptic() {
  notificationAsync(NotificationFeedbackType.Success);
}

export function confirmSuccess(message) {
  playSuccessHaptic();
  showToast('success', message);
}
