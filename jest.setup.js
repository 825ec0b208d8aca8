import { cleanupAsync } from '@testing-library/react-native/pure';

jest.mock('react-native-keyboard-controller', () =>
    require('react-native-keyboard-controller/jest'),
);
jest.mock(
    'react-native-safe-area-context',
    () => require('react-native-safe-area-context/jest/mock').default,
);

// The library's own hook yields to the event loop before it unmounts, which lets the timers of
// animations and lists update the tree outside act().
afterEach(() => cleanupAsync());
