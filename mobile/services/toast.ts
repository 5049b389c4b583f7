import { AccessibilityInfo } from 'react-native';
import { Toast } from 'toastify-react-native';

type ToastType = 'success' | 'info' | 'error';

let isHostMounted = false;
/** The library drops a toast while no host is mounted, as when a start-up request is rejected. */
let pendingToast: { type: ToastType; message: string } | undefined;

function showToast(type: ToastType, message: string): void {
  if (!isHostMounted) {
    pendingToast = { type, message };
    return;
  }
  // Long enough to read, however much it says.
  Toast.show({ type, text1: message, visibilityTime: 2000 + message.length * 45 });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Call when the toast host mounts. Returns the function to call when it unmounts. */
export function registerToastHost(): () => void {
  isHostMounted = true;
  if (pendingToast) showToast(pendingToast.type, pendingToast.message);
  pendingToast = undefined;
  return () => {
    isHostMounted = false;
  };
}

export const toast = {
  success: (message: string): void => showToast('success', message),
  info: (message: string): void => showToast('info', message),
  error: (message: string): void => showToast('error', message),
};
