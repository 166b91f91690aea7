import { configure } from '@testing-library/react-native';
import { ScrollView } from 'react-native';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

// The test renderer creates no native views, so scroll views have no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
ScrollView.prototype.getScrollableNode = () => 1;

configure({ asyncUtilTimeout: 10_000 });

// Timers advance only inside Testing Library's async utilities, so no update escapes act().
beforeEach(() => {
  jest.useFakeTimers();
});

afterEach(() => {
  jest.clearAllTimers();
});
