const { format } = require('node:util');
const { beforeEach } = require('@jest/globals');

require('react-native-gesture-handler/jestSetup');
require('@shopify/flash-list/jestSetup');

jest.mock('react-native-keyboard-controller', () =>
  require('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// Drawings have no text or role, and make up much of each screen's tree.
jest.mock('react-native-svg', () => {
  const Svg = () => null;
  return { __esModule: true, default: Svg, Svg };
});

require('react-native-reanimated').setUpTests();

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

// The test renderer has no native views, which the bottom sheet reports.
const EXPECTED_WARNING = "Couldn't find the scrollable node handle id!";

function failOnConsoleMessage(...parts) {
  if (parts[0] !== EXPECTED_WARNING) {
    throw new Error(`unexpected console message: ${format(...parts)}`);
  }
}

beforeEach(() => {
  jest.spyOn(console, 'error').mockImplementation(failOnConsoleMessage);
  jest.spyOn(console, 'warn').mockImplementation(failOnConsoleMessage);
});
