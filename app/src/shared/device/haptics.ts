import { AndroidHaptics, ImpactFeedbackStyle, impactAsync, performAndroidHapticsAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function tapFeedback(): void {
  // On Android an impact runs the vibrator, which needs a permission. This follows the setting for touch feedback.
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Context_Click);
  else void impactAsync(ImpactFeedbackStyle.Light);
}
