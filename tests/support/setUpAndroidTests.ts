import { configure } from '@testing-library/react-native';

configure({ asyncUtilTimeout: 10_000 });

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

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
