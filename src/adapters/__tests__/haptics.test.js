import HapticFeedback from 'react-native-haptic-feedback';
import { haptics } from '../haptics';

jest.mock('react-native-haptic-feedback', () => ({ trigger: jest.fn() }));

test.each([
    ['playSuccess', 'notificationSuccess'],
    ['playTap', 'impactLight'],
])('%s triggers %s', (methodName, expectedType) => {
    haptics[methodName]();

    expect(HapticFeedback.trigger).toHaveBeenLastCalledWith(expectedType);
});
