import { Dimensions } from 'react-native';
import { setUpTests } from 'react-native-reanimated';

setUpTests();

// React Native's Jest preset reports fontScale=2, which would select the large-text layouts.
const metrics = { ...Dimensions.get('window'), fontScale: 1 };
Dimensions.set({ window: metrics, screen: metrics });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
