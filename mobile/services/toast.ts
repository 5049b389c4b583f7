import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

function show(type: 'success' | 'info' | 'error', message: string): void {
  // Long enough to read, however much it says.
  Toast.show({ type, text1: message, visibilityTime: 2000 + message.length * 45 });
  AccessibilityInfo.announceForAccessibility(message);
}

export const toast = {
  success: (message: string): void => show('success', message),
  info: (message: string): void => show('info', message),
  error: (message: string): void => show('error', message),
};
