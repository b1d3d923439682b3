import 'react-native-gesture-handler/jestSetup';
import { View } from 'react-native';

// React Native's mock of View has only the older, callback-based measuring methods.
View.prototype.getBoundingClientRect = () => ({ width: 356, height: 300 });

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// FlashList measures native views, which Jest lacks. Its own jestSetup.js mocks a missing export.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { Dimensions } = jest.requireActual('react-native');
  const measureContent = (height) => ({
    x: 0,
    y: 0,
    width: Dimensions.get('window').width - 32,
    height,
  });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: () => measureContent(844),
    measureFirstChildLayout: () => measureContent(844),
    measureItemLayout: () => measureContent(60),
  };
});
