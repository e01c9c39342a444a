import { configure } from '@testing-library/react-native';

import { defineExpoModule } from './native/defineExpoModule';

configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

// jest-expo has no mock of this native module.
defineExpoModule('ExpoNavigationBar', { setStyle: jest.fn(), setHidden: jest.fn() });

// FlashList renders no row until it has measured a viewport.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const getViewport = () => ({ x: 0, y: 0, width: 390, height: 844 });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: getViewport,
    measureFirstChildLayout: getViewport,
    measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 64 }),
  };
});
