import { startPhotoServer } from '../../test/fakes/photoServer';
import { createHttpGet } from './httpClient';

let server;
let url;
let sleepDurations;

beforeEach(async () => {
  server = await startPhotoServer([]);
  url = `${server.baseUrl}/taxa`;
  sleepDurations = [];
});
afterEach(() => server.close());

function createClient(overrides = {}) {
  const sleep = async durationMs => sleepDurations.push(durationMs);
  return createHttpGet({
    intervalMs: 1100,
    timeoutMs: 30_000,
    maxAttemptCount: 4,
    retryDelayMs: 2000,
    sleep,
    ...overrides,
  });
}

test('pauses between requests', async () => {
  const httpGet = createClient();

  await httpGet(url);
  await httpGet(url);
  await httpGet(url);

  expect(sleepDurations).toEqual([1100, 1100]);
});

test.each([429, 500, 503])('retries status %d with exponential backoff', async status => {
  server.overrideReply('/taxa', { status, body: '<html>' }, 3);

  await createClient()(url);

  expect(sleepDurations).toEqual([2000, 4000, 8000]);
});

test.each([
  ['30', 30_000],
  ['86400', 120_000],
])('obeys Retry-After: %s, up to two minutes', async (retryAfter, expectedDurationMs) => {
  server.overrideReply('/taxa', { status: 429, headers: { 'retry-after': retryAfter } }, 1);

  await createClient()(url);

  expect(sleepDurations).toEqual([expectedDurationMs]);
});

test('rejects after maxAttemptCount attempts', async () => {
  server.overrideReply('/taxa', { status: 500 });

  await expect(createClient()(url)).rejects.toThrow('failed 4 times');
  expect(server.requests).toHaveLength(4);
});

test('does not retry another 4xx status', async () => {
  server.overrideReply('/taxa', { status: 422 });

  await expect(createClient()(url)).rejects.toThrow('returned status 422');
  expect(server.requests).toHaveLength(1);
});

test('times out and retries if the server never responds', async () => {
  server.overrideReply('/taxa', 'no response');

  await expect(createClient({ timeoutMs: 20 })(url)).rejects.toThrow(/failed 4 times.*timeout/);
});
