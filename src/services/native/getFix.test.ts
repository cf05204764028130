import Geolocation from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { requestFix } from '../requestFix';
import { FIX_TIMEOUT_MS } from '../services';
import { getFix } from './getFix';

jest.mock('@react-native-community/geolocation', () => ({
  setRNConfiguration: jest.fn(),
  getCurrentPosition: jest.fn(),
  watchPosition: jest.fn(),
  clearWatch: jest.fn(),
}));

const geolocation = jest.mocked(Geolocation);
const { ACCESS_COARSE_LOCATION: COARSE, ACCESS_FINE_LOCATION: FINE } = PermissionsAndroid.PERMISSIONS;
const ERROR_CODES = { PERMISSION_DENIED: 1, POSITION_UNAVAILABLE: 2, TIMEOUT: 3 };

const createError = name => ({ ...ERROR_CODES, code: ERROR_CODES[name], message: name });
const createPosition = (accuracy, ageMs = 0) => ({
  coords: { latitude: -33.9, longitude: 18.4, accuracy },
  timestamp: Date.now() - ageMs,
});
const createFoundResult = accuracyMeters => ({
  status: 'found',
  fix: { latitude: -33.9, longitude: 18.4, accuracyMeters },
});

async function requestFixWithTimers() {
  const result = requestFix({ getFix });
  await jest.advanceTimersByTimeAsync(FIX_TIMEOUT_MS);
  return result;
}

beforeEach(() => {
  jest.useFakeTimers();
  Object.values(geolocation).forEach(method => method.mockReset());
});
afterEach(() => jest.useRealTimers());

describe('on Android', () => {
  function mockPermissionPrompt(grantedOnPrompt) {
    let granted = [];
    PermissionsAndroid.check = jest.fn(async permission => granted.includes(permission));
    PermissionsAndroid.requestMultiple = jest.fn(async () => {
      granted = grantedOnPrompt;
    });
  }

  /** A provider is a position, or undefined when it has no signal. */
  function mockProviders({ gps, network }) {
    geolocation.getCurrentPosition.mockImplementation((onSuccess, onError, { enableHighAccuracy, timeout }) => {
      const position = enableHighAccuracy ? gps : network;
      if (position) {
        setTimeout(() => onSuccess(position), enableHighAccuracy ? 8_000 : 500);
      } else {
        setTimeout(() => onError(createError('TIMEOUT')), timeout);
      }
    });
  }

  beforeEach(() => {
    Platform.OS = 'android';
    mockPermissionPrompt([FINE, COARSE]);
    mockProviders({ gps: createPosition(5), network: createPosition(900) });
  });

  test('requests both permissions together', async () => {
    await requestFixWithTimers();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledWith([FINE, COARSE]);
  });

  test('reports a refused prompt as denied without querying a provider', async () => {
    mockPermissionPrompt([]);

    expect(await requestFixWithTimers()).toEqual({ status: 'denied' });
    expect(geolocation.getCurrentPosition).not.toHaveBeenCalled();
  });

  test('prefers GPS to an earlier network fix', async () => {
    expect(await requestFixWithTimers()).toEqual(createFoundResult(5));
  });

  test('uses GPS when there is no network', async () => {
    mockProviders({ gps: createPosition(5) });

    expect(await requestFixWithTimers()).toEqual(createFoundResult(5));
  });

  test('returns the network fix before the timeout when GPS has no signal', async () => {
    mockProviders({ network: createPosition(900) });

    expect(await requestFixWithTimers()).toEqual(createFoundResult(900));
  });

  test('returns the network fix before the timeout after a slow answer to the prompt', async () => {
    mockProviders({ network: createPosition(900) });
    const grantPermissions = PermissionsAndroid.requestMultiple;
    PermissionsAndroid.requestMultiple = () =>
      new Promise(resolve => setTimeout(resolve, 4_000)).then(grantPermissions);

    expect(await requestFixWithTimers()).toEqual(createFoundResult(900));
  });

  test('uses the coarse fix when only approximate location is granted', async () => {
    mockPermissionPrompt([COARSE]);

    expect(await requestFixWithTimers()).toEqual(createFoundResult(900));
  });

  test('does not prompt again after approximate location is granted', async () => {
    mockPermissionPrompt([COARSE]);

    await requestFixWithTimers();
    await requestFixWithTimers();

    expect(PermissionsAndroid.requestMultiple).toHaveBeenCalledTimes(1);
    expect(geolocation.setRNConfiguration).toHaveBeenCalledWith(
      expect.objectContaining({ skipPermissionRequests: true }),
    );
  });

  test('accepts a cached position from neither provider', async () => {
    await requestFixWithTimers();

    expect(geolocation.getCurrentPosition.mock.calls.map(([, , options]) => options.maximumAge)).toEqual([0, 0]);
  });

  test('reports unavailable without waiting when location services are off', async () => {
    geolocation.getCurrentPosition.mockImplementation((_, onError) => onError(createError('POSITION_UNAVAILABLE')));

    expect(await getFix()).toEqual({ status: 'unavailable' });
  });
});

describe('on iOS', () => {
  const WATCH_ID = 1000;

  /** The first event answers getCurrentPosition; the others reach watchPosition, one a second. */
  function mockLocationEvents(firstEvent, ...laterEvents) {
    const emitEvent = (event, onSuccess, onError) => ('code' in event ? onError(event) : onSuccess(event));
    geolocation.getCurrentPosition.mockImplementation((...callbacks) => emitEvent(firstEvent, ...callbacks));
    geolocation.watchPosition.mockImplementation((...callbacks) => {
      laterEvents.forEach((event, index) => setTimeout(() => emitEvent(event, ...callbacks), (index + 1) * 1_000));
      return WATCH_ID;
    });
  }

  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test('returns a current position', async () => {
    mockLocationEvents(createPosition(8));

    expect(await getFix()).toEqual(createFoundResult(8));
  });

  test.each([
    ['PERMISSION_DENIED', 'denied'],
    ['TIMEOUT', 'unavailable'],
  ])('reports %s as %s', async (errorName, status) => {
    mockLocationEvents(createError(errorName));

    expect(await getFix()).toEqual({ status });
  });

  test.each([
    ['a cached position', () => createPosition(5, 600_000)],
    ['invalid coordinates', () => createPosition(-1)],
    ['a transient error', () => createError('POSITION_UNAVAILABLE')],
  ])('waits for a current position after %s', async (_, createEvent) => {
    mockLocationEvents(createEvent(), createEvent(), createPosition(12));

    expect(await requestFixWithTimers()).toEqual(createFoundResult(12));
    expect(geolocation.clearWatch.mock.calls).toEqual([[WATCH_ID]]);
  });

  test('uses an approximate position that is some minutes old', async () => {
    mockLocationEvents(createPosition(3_000, 600_000));

    expect(await getFix()).toEqual(createFoundResult(3_000));
  });

  test('stops watching when no current position arrives', async () => {
    mockLocationEvents(createPosition(5, 600_000));

    expect(await requestFixWithTimers()).toEqual({ status: 'unavailable' });
    expect(geolocation.clearWatch).toHaveBeenCalledWith(WATCH_ID);
  });
});
