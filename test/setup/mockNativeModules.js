jest.mock('react-native-nitro-modules', () => ({ NitroModules: {} }));
jest.mock('react-native-keyboard-controller', () =>
	require('react-native-keyboard-controller/jest'),
);
jest.mock('expo-crypto', () => ({ randomUUID: require('node:crypto').randomUUID }));

// Its class extends `Date` on load, and must get the real one before fake timers replace it.
require('@date-fns/utc/date/mini');

// expo-router's test library installs this mock, whose shared values reset on every render.
// Reanimated itself runs under Jest, so tests use it instead.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));
