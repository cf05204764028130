import type { FixResult } from '../../src/services/services';

const SIMULATED_ACCURACY_METERS = 8;

function getBrowserFix(): Promise<FixResult> {
  return new Promise(resolve =>
    navigator.geolocation.getCurrentPosition(
      ({ coords: { latitude, longitude, accuracy } }) =>
        resolve({ status: 'found', fix: { latitude, longitude, accuracyMeters: accuracy } }),
      error => resolve({ status: error.code === error.PERMISSION_DENIED ? 'denied' : 'unavailable' }),
      { enableHighAccuracy: true },
    ),
  );
}

/** `simulation` is `denied`, `unavailable` or `latitude,longitude`. Without one, the browser's location is used. */
export function createGetFix(simulation: string | null): () => Promise<FixResult> {
  if (simulation === null) {
    return getBrowserFix;
  }
  if (simulation === 'denied' || simulation === 'unavailable') {
    return async () => ({ status: simulation });
  }
  const [latitude, longitude] = simulation.split(',').map(Number);
  return async () => ({ status: 'found', fix: { latitude, longitude, accuracyMeters: SIMULATED_ACCURACY_METERS } });
}
