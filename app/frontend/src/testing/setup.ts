import './flashListLayout';

jest.mock('react-native-worklets', () =>
  jest.requireActual('react-native-worklets/lib/module/mock'),
);
jest.mock('react-native-reanimated', () => jest.requireActual('react-native-reanimated/mock'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock('@gorhom/bottom-sheet', () => jest.requireActual('@gorhom/bottom-sheet/mock'));
jest.mock('expo-font', () => ({ useFonts: () => [true, null], isLoaded: () => true }));
jest.mock('expo-localization', () => ({ useLocales: jest.fn(), useCalendars: jest.fn() }));

// React captures a stack trace for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

beforeEach(() => {
  const { useCalendars, useLocales } = jest.requireMock('expo-localization');
  useLocales.mockReturnValue([{ languageTag: 'en-US', measurementSystem: 'metric' }]);
  useCalendars.mockReturnValue([{ uses24hourClock: true }]);
});
