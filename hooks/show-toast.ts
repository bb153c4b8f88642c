import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';

export function showToast(message: string) {
  Toast.show({ type: 'info', text1: message });
  AccessibilityInfo.announceForAccessibility(message);
}

export function showSaveFailure() {
  showToast('That could not be saved. Free some space and try again.');
}
