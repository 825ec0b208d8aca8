import HapticFeedback from 'react-native-haptic-feedback';

export const haptics = {
    playSuccess: () => HapticFeedback.trigger('notificationSuccess'),
    playTap: () => HapticFeedback.trigger('impactLight'),
};
