const USER_AGENT = 'NyokaPhotoImport/1.0 (app.nyoka.guide)';
const MAX_RETRY_DELAY_MS = 120_000;

export interface RequestPolicy {
  /** The pause between one response and the next request. */
  intervalMs: number;
  /** Covers the response's headers and body. */
  timeoutMs: number;
  maxAttemptCount: number;
  /** Doubles after each failed attempt. */
  retryDelayMs: number;
  sleep: (durationMs: number) => Promise<void>;
}

interface HttpResponse {
  contentType: string;
  body: Buffer;
}

/** Callers await each request before they send the next. */
export type HttpGet = (url: string) => Promise<HttpResponse>;

export class HttpStatusError extends Error {
  readonly status: number;
  readonly retryAfterMs: number;

  constructor(url: string, response: Response) {
    super(`GET ${url} returned status ${response.status}`);
    this.status = response.status;
    this.retryAfterMs = (Number(response.headers.get('retry-after')) || 0) * 1000;
  }
}

async function sendRequest(url: string, timeoutMs: number): Promise<HttpResponse> {
  const response = await fetch(url, { headers: { 'user-agent': USER_AGENT }, signal: AbortSignal.timeout(timeoutMs) });
  const body = Buffer.from(await response.arrayBuffer());
  if (!response.ok) {
    throw new HttpStatusError(url, response);
  }
  return { contentType: response.headers.get('content-type') ?? '', body };
}

/** Timeouts, connection errors, 429 and 5xx are transient. */
function isTransient(error: unknown): boolean {
  return !(error instanceof HttpStatusError) || error.status === 429 || error.status >= 500;
}

export function createHttpGet({ intervalMs, timeoutMs, maxAttemptCount, retryDelayMs, sleep }: RequestPolicy): HttpGet {
  let hasSentRequest = false;

  return async url => {
    if (hasSentRequest) {
      await sleep(intervalMs);
    }
    hasSentRequest = true;
    for (let attemptNumber = 1; ; attemptNumber++) {
      try {
        return await sendRequest(url, timeoutMs);
      } catch (error) {
        if (!isTransient(error)) {
          throw error;
        }
        if (attemptNumber === maxAttemptCount) {
          throw new Error(`GET ${url} failed ${attemptNumber} times: ${(error as Error).message}`, { cause: error });
        }
        const backoffMs = retryDelayMs * 2 ** (attemptNumber - 1);
        const requestedDelayMs = error instanceof HttpStatusError ? error.retryAfterMs : 0;
        await sleep(Math.min(Math.max(backoffMs, requestedDelayMs), MAX_RETRY_DELAY_MS));
      }
    }
  };
}
