import { renderHook } from '@testing-library/react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ServicesContext } from '@/contexts/ServicesContext';
import { useAppTheme } from '@/hooks/useAppTheme';
import { createPhoneAt, startServices } from '@tests/support/startServices';

import { ThemeProvider } from './ThemeProvider';

jest.mock('react-native-reanimated', () => ({ useReducedMotion: jest.fn() }));

test.each([
  [false, 1],
  [true, 0],
])('with reduced motion %s, Paper animates at scale %d', async (isMotionReduced, expectedScale) => {
  jest.mocked(useReducedMotion).mockReturnValue(isMotionReduced);
  const services = await startServices(createPhoneAt());

  const { result } = renderHook(useAppTheme, {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>
        <ThemeProvider>{children}</ThemeProvider>
      </ServicesContext>
    ),
  });

  expect(result.current.animation.scale).toBe(expectedScale);
});
