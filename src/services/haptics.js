import * as Haptics from 'expo-haptics';
import { Platform } from 'react-native';

// These types exist on every Android version, follow the system's touch
// feedback setting, and need no VIBRATE permission.
const ANDROID_TYPES = {
  add: Haptics.AndroidHaptics.Context_Click,
  connect: Haptics.AndroidHaptics.Virtual_Key,
  refusal: Haptics.AndroidHaptics.Long_Press,
};
const IOS_IMPACT_STYLES = {
  add: Haptics.ImpactFeedbackStyle.Light,
  connect: Haptics.ImpactFeedbackStyle.Medium,
};

function performFeedback(kind) {
  if (Platform.OS === 'android') {
    return Haptics.performAndroidHapticsAsync(ANDROID_TYPES[kind]);
  }
  return kind === 'refusal'
    ? Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning)
    : Haptics.impactAsync(IOS_IMPACT_STYLES[kind]);
}

export const haptics = {
  playFeedback(kind) {
    // Feedback accompanies an edit, and its failure must not interrupt one.
    performFeedback(kind).catch(() => {});
  },
};
