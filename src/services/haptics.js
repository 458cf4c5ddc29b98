import HapticFeedback from 'react-native-haptic-feedback';

export default {
  playSuccess: () => HapticFeedback.trigger('notificationSuccess'),
  playError: () => HapticFeedback.trigger('notificationError'),
  playImpact: () => HapticFeedback.trigger('impactLight'),
};
