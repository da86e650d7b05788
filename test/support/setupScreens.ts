import '@testing-library/react-native/dont-cleanup-after-each';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();

// Both are upper bounds for a loaded machine. A test file's first render also compiles the app.
configure({ asyncUtilTimeout: 10_000 });
jest.setTimeout(120_000);

// Replaces the library's own cleanup, which first waits a turn of the event loop outside `act`.
// A list's or a modal's timer that fires in that turn would update the app that is still mounted.
afterEach(cleanupAsync);
