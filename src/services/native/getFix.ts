import Geolocation, { type GeolocationError, type GeolocationResponse } from '@react-native-community/geolocation';
import { PermissionsAndroid, Platform } from 'react-native';
import { FIX_TIMEOUT_MS, type FixResult } from '../services';

/** Shorter than the caller's timeout, so that a network fix can still be returned after GPS times out. */
const ANDROID_TIMEOUT_MS = FIX_TIMEOUT_MS - 1_000;
const ANDROID_MIN_TIMEOUT_MS = 1_000;
const IOS_MAX_POSITION_AGE_MS = 5_000;
/** With approximate permission, iOS updates the position only a few times an hour. */
const IOS_MAX_APPROXIMATE_POSITION_AGE_MS = 20 * 60_000;
const IOS_MIN_APPROXIMATE_ACCURACY_METERS = 1_000;

export function getFix(): Promise<FixResult> {
  return Platform.OS === 'android' ? getAndroidFix() : getIosFix();
}

async function getAndroidFix(): Promise<FixResult> {
  const deadlineMs = Date.now() + ANDROID_TIMEOUT_MS;
  const accuracy = await requestAndroidPermission();
  if (accuracy === null) {
    return { status: 'denied' };
  }
  // Without skipPermissionRequests, the library prompts again whenever only approximate location is granted.
  Geolocation.setRNConfiguration({ skipPermissionRequests: true, locationProvider: 'android' });

  // The caller's timeout has been running during the permission prompt.
  const timeoutMs = Math.max(ANDROID_MIN_TIMEOUT_MS, deadlineMs - Date.now());
  // The library queries one provider per request: GPS works offline, and the network provider works indoors.
  const networkResult = getAndroidProviderFix({ enableHighAccuracy: false, timeout: timeoutMs });
  if (accuracy === 'approximate') {
    return networkResult;
  }
  const gpsResult = await getAndroidProviderFix({ enableHighAccuracy: true, timeout: timeoutMs });
  return gpsResult.status === 'found' ? gpsResult : networkResult;
}

async function requestAndroidPermission(): Promise<'precise' | 'approximate' | null> {
  const { ACCESS_COARSE_LOCATION, ACCESS_FINE_LOCATION } = PermissionsAndroid.PERMISSIONS;
  if (!(await PermissionsAndroid.check(ACCESS_COARSE_LOCATION))) {
    // Android 12 and later ignore a request for the fine permission alone.
    await PermissionsAndroid.requestMultiple([ACCESS_FINE_LOCATION, ACCESS_COARSE_LOCATION]);
  }
  if (await PermissionsAndroid.check(ACCESS_FINE_LOCATION)) {
    return 'precise';
  }
  return (await PermissionsAndroid.check(ACCESS_COARSE_LOCATION)) ? 'approximate' : null;
}

function getAndroidProviderFix(options: { enableHighAccuracy: boolean; timeout: number }): Promise<FixResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      position => resolve(convertPosition(position)),
      error => resolve(convertError(error)),
      // maximumAge defaults to infinity, which returns the previous sighting's position.
      { ...options, maximumAge: 0 },
    );
  });
}

/** `getCurrentPosition` shows the prompt. `requestAuthorization` never calls back once the user has answered it. */
function getIosFix(): Promise<FixResult> {
  return new Promise(resolve => {
    Geolocation.getCurrentPosition(
      position => resolve(isCurrentPosition(position) ? convertPosition(position) : waitForIosFix()),
      error => resolve(error.code === error.POSITION_UNAVAILABLE ? waitForIosFix() : convertError(error)),
      { enableHighAccuracy: true, maximumAge: 0, timeout: FIX_TIMEOUT_MS },
    );
  });
}

/**
 * The first Core Location event can be a cached position of any age, or a transient "location unknown" error.
 * `getCurrentPosition` forwards either one regardless of `maximumAge`, so this watches for a later event.
 */
function waitForIosFix(): Promise<FixResult> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(() => stopWatching({ status: 'unavailable' }), FIX_TIMEOUT_MS);
    const watchId = Geolocation.watchPosition(
      position => isCurrentPosition(position) && stopWatching(convertPosition(position)),
      error => error.code === error.PERMISSION_DENIED && stopWatching({ status: 'denied' }),
      { enableHighAccuracy: true, distanceFilter: 0 },
    );

    function stopWatching(result: FixResult): void {
      clearTimeout(timeoutId);
      Geolocation.clearWatch(watchId);
      resolve(result);
    }
  });
}

/** Core Location marks invalid coordinates with a negative accuracy. */
function isCurrentPosition({ coords, timestamp }: GeolocationResponse): boolean {
  const isApproximate = coords.accuracy >= IOS_MIN_APPROXIMATE_ACCURACY_METERS;
  const maxAgeMs = isApproximate ? IOS_MAX_APPROXIMATE_POSITION_AGE_MS : IOS_MAX_POSITION_AGE_MS;
  return coords.accuracy >= 0 && Date.now() - timestamp <= maxAgeMs;
}

function convertPosition({ coords: { latitude, longitude, accuracy } }: GeolocationResponse): FixResult {
  return { status: 'found', fix: { latitude, longitude, accuracyMeters: accuracy } };
}

function convertError(error: GeolocationError): FixResult {
  return { status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' };
}
