import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';

export function tapFeedback(): void {
  void impactAsync(ImpactFeedbackStyle.Light);
}
