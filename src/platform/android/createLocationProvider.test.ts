import { createLocationProvider } from './createLocationProvider';

const DEFAULT_NATIVE_STATE = {
  status: 'granted',
  canAskAgain: true,
  accuracy: 'fine',
  locationServicesEnabled: true,
  gpsAvailable: true,
  networkAvailable: true,
};

const mockNativeState = { ...DEFAULT_NATIVE_STATE };
const mockGetCurrentPosition = jest.fn();

// The results and errors have the form that expo-location's LocationModule.kt gives them.
jest.mock('expo-location', () => {
  async function getForegroundPermissionsAsync() {
    const { status, canAskAgain, accuracy } = mockNativeState;
    return { status, canAskAgain, granted: status === 'granted', android: { accuracy } };
  }
  return {
    Accuracy: jest.requireActual('expo-location').Accuracy,
    getForegroundPermissionsAsync,
    requestForegroundPermissionsAsync() {
      mockNativeState.status = 'granted';
      return getForegroundPermissionsAsync();
    },
    getProviderStatusAsync: async () => mockNativeState,
    getCurrentPositionAsync: (options: object) => mockGetCurrentPosition(options),
  };
});

function createProvider(nativeState: Partial<typeof DEFAULT_NATIVE_STATE> = {}) {
  Object.assign(mockNativeState, DEFAULT_NATIVE_STATE, nativeState);
  mockGetCurrentPosition.mockResolvedValue({ coords: { latitude: 35.682, longitude: 139.759 } });
  return createLocationProvider();
}

describe('createLocationProvider', () => {
  it.each([
    [{ status: 'granted', accuracy: 'coarse' }, 'granted'],
    [{ status: 'undetermined' }, 'undetermined'],
    [{ status: 'denied' }, 'denied'],
    [{ status: 'denied', canAskAgain: false }, 'blocked'],
  ])('maps the permission %j to %s', async (nativeState, expectedStatus) => {
    expect(await createProvider(nativeState).getPermission()).toBe(expectedStatus);
  });

  it('returns the answer to the permission prompt', async () => {
    expect(await createProvider({ status: 'undetermined' }).requestPermission()).toBe('granted');
  });

  it.each([
    [{}, ['gps', 'network']],
    [{ gpsAvailable: false }, ['network']],
    [{ networkAvailable: false }, ['gps']],
    [{ accuracy: 'coarse' }, ['network']],
    [{ locationServicesEnabled: false }, []],
  ])('for the native state %j lists the sources %j', async (nativeState, expectedSources) => {
    expect(await createProvider(nativeState).getEnabledSources()).toEqual(expectedSources);
  });

  it('returns the coordinates of a fix', async () => {
    expect(await createProvider().getPosition('gps')).toEqual({
      status: 'ok',
      lat: 35.682,
      lon: 139.759,
    });
  });

  it.each([
    ['gps', 4],
    ['network', 3],
  ] as const)('requests %s with accuracy %i and no settings dialog', async (source, accuracy) => {
    await createProvider().getPosition(source);

    expect(mockGetCurrentPosition).toHaveBeenLastCalledWith({
      accuracy,
      mayShowUserSettingsDialog: false,
    });
  });

  it.each([
    [
      'noPlayServices',
      'ERR_LOCATION_REQUEST_REJECTED',
      'Location request has been rejected: 17: API: LocationServices.API is not available on this device.',
    ],
    ['noFix', 'ERR_LOCATION_REQUEST_REJECTED', 'Location request has been rejected: 8: '],
    ['noFix', 'ERR_CURRENT_LOCATION_IS_UNAVAILABLE', 'Current location is unavailable.'],
    ['noFix', 'ERR_LOCATION_REQUEST_CANCELLED', 'Location request has been cancelled'],
  ])('reports %s for %s "%s"', async (expectedStatus, code, message) => {
    const provider = createProvider();
    mockGetCurrentPosition.mockRejectedValue(Object.assign(new Error(message), { code }));

    expect(await provider.getPosition('gps')).toEqual({ status: expectedStatus });
  });
});
