import { AndroidHaptics, impactAsync, ImpactFeedbackStyle, performAndroidHapticsAsync } from 'expo-haptics';
import { AccessibilityInfo, Platform } from 'react-native';
import Toast from 'react-native-toast-message';

const TOAST_DURATIONS_MS = { success: 2000, error: 5000 };

export function showToast(type: 'success' | 'error', message: string): void {
  Toast.show({ type, text1: message, visibilityTime: TOAST_DURATIONS_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

export function playHaptic(): void {
  // `impactAsync` needs Android's VIBRATE permission, which the app does not request.
  const haptic =
    Platform.OS === 'android'
      ? performAndroidHapticsAsync(AndroidHaptics.Virtual_Key)
      : impactAsync(ImpactFeedbackStyle.Light);
  void Promise.allSettled([haptic]);
}

/** Awaits `operation` and resolves whether it succeeded; a rejection shows `errorMessage`. */
export async function runWithErrorToast(operation: Promise<unknown>, errorMessage: string): Promise<boolean> {
  try {
    await operation;
    return true;
  } catch {
    showToast('error', errorMessage);
    return false;
  }
}
