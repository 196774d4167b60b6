import 'react-native-gesture-handler/jestSetup';
import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';
import { runInAct } from './actScope';

jest.mock('react-native-worklets', () =>
  require('react-native-worklets/src/mock'),
);

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// FlashList renders only what fits the size that it measures, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual(
    '@shopify/flash-list/dist/recyclerview/utils/measureLayout',
  ),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 1600 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 100, height: 60 }),
}));

// React Navigation's stack triggers a deprecation notice in every test file.
jest.mock('react-native/Libraries/Utilities/warnOnce');

// Tests run with the system's reduced motion setting on, so that no animation outlives its step.
jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: jest.fn(() => true),
}));

// A frame comes from the platform, like a touch, so it runs inside `act` as fireEvent does.
// The stack navigator and FlashList set state a few frames after they mount.
const requestFrame = global.requestAnimationFrame;
global.requestAnimationFrame = callback =>
  requestFrame(timestamp => runInAct(() => callback(timestamp)));

// The automatic cleanup first yields to the event loop, where a timer of the app could set state.
afterEach(() => cleanupAsync());

setUpTests();
configure({ asyncUtilTimeout: 10000 });
