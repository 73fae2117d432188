import {configure} from '@testing-library/react-native';
import {setUpTests} from 'react-native-reanimated';

// Only the mocks that these libraries publish for Jest. No module of the app is mocked.
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
jest.useFakeTimers({doNotFake: ['nextTick', 'setImmediate']});
// Fake time, which a poll advances by 50 ms without waiting. It must outlast real file I/O on a busy machine.
configure({asyncUtilTimeout: 600_000});
