import { FIX_TIMEOUT_MS, type FixResult, type Services } from './services';

/** Always resolves within `FIX_TIMEOUT_MS`, also when the provider rejects or never calls back. */
export function requestFix(services: Pick<Services, 'getFix'>): Promise<FixResult> {
  return new Promise(resolve => {
    const resolveUnavailable = (): void => resolve({ status: 'unavailable' });
    const timeoutId = setTimeout(resolveUnavailable, FIX_TIMEOUT_MS);
    services
      .getFix()
      .then(resolve, resolveUnavailable)
      .finally(() => clearTimeout(timeoutId));
  });
}
