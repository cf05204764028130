import { AppState, NativeModules, Platform } from 'react-native';
import Mailer from 'react-native-mail';
import { LAUNCH_TIMEOUT_MS, sendFile } from './sendFile';

jest.mock('react-native-mail', () => ({ mail: jest.fn() }));
jest.mock('react-native-share', () => {
  const nativeShare = { getConstants: () => ({}), isBase64File: async () => false, open: jest.fn() };
  require('react-native').NativeModules.RNShare = nativeShare;
  return jest.requireActual('react-native-share');
});

const PATH = '/cache/snake-sightings-2026-03-01.csv';
const mail = jest.mocked(Mailer.mail);
const openShareSheet = NativeModules.RNShare.open;

function mockMailCallback(...callbackArguments) {
  mail.mockImplementation((_options, callback) => callback(...callbackArguments));
}

beforeEach(() => {
  mail.mockReset();
  openShareSheet.mockReset();
});

describe('on iOS', () => {
  beforeEach(() => {
    Platform.OS = 'ios';
  });

  test.each([
    ['list.csv', 'text/csv'],
    ['raw-data.json', 'application/json'],
  ])('attaches %s under its full name as %s', async (name, mimeType) => {
    mockMailCallback(null, 'sent');

    await sendFile(`/cache/${name}`, 'My list');

    expect(mail.mock.calls[0][0]).toEqual({
      subject: 'My list',
      attachments: [{ path: `/cache/${name}`, name, mimeType }],
    });
  });

  test('rejects a path with another extension', async () => {
    await expect(sendFile('/cache/list.txt', 'My list')).rejects.toThrow('/cache/list.txt');
  });

  test.each([
    ['sent', 'sent'],
    ['saved', 'cancelled'],
    ['cancelled', 'cancelled'],
  ])('reports the composer event %s as %s', async (event, expectedResult) => {
    mockMailCallback(null, event);

    expect(await sendFile(PATH, 'My list')).toBe(expectedResult);
    expect(openShareSheet).not.toHaveBeenCalled();
  });

  test('rejects when the composer fails', async () => {
    mockMailCallback('failed');

    await expect(sendFile(PATH, 'My list')).rejects.toThrow('failed');
  });

  test.each([
    [true, 'sent'],
    [false, 'cancelled'],
  ])('without mail, reports a share sheet success of %s as %s', async (success, expectedResult) => {
    mockMailCallback('not_available');
    openShareSheet.mockResolvedValue({ success, message: '' });

    expect(await sendFile(PATH, 'My list')).toBe(expectedResult);
    expect(openShareSheet).toHaveBeenCalledWith(expect.objectContaining({ urls: [`file://${PATH}`] }));
  });

  test('reports unavailable when the share sheet also fails', async () => {
    mockMailCallback('not_available');
    openShareSheet.mockRejectedValue(new Error('activityError'));

    expect(await sendFile(PATH, 'My list')).toBe('unavailable');
  });
});

describe('on Android', () => {
  const listeners = new Set();
  const onResult = jest.fn();

  async function startSending() {
    sendFile(PATH, 'My list').then(onResult);
    await jest.advanceTimersByTimeAsync(0);
  }

  async function changeAppState(state, durationMs = 0) {
    listeners.forEach(listener => listener(state));
    await jest.advanceTimersByTimeAsync(durationMs);
  }

  beforeEach(() => {
    Platform.OS = 'android';
    jest.useFakeTimers();
    onResult.mockClear();
    listeners.clear();
    AppState.addEventListener = (_type, listener) => {
      listeners.add(listener);
      return { remove: () => listeners.delete(listener) };
    };
  });
  afterEach(() => jest.useRealTimers());

  test('stays pending while the user is in the mail app', async () => {
    await startSending();

    await changeAppState('background', 10 * LAUNCH_TIMEOUT_MS);

    expect(onResult).not.toHaveBeenCalled();
  });

  test('resolves unknown and unsubscribes when the user returns from the mail app', async () => {
    await startSending();

    await changeAppState('background');
    await changeAppState('active');

    expect(onResult).toHaveBeenCalledWith('unknown');
    expect(listeners.size).toBe(0);
  });

  test('resolves unknown when the app never leaves the foreground', async () => {
    await startSending();

    await jest.advanceTimersByTimeAsync(LAUNCH_TIMEOUT_MS);

    expect(onResult).toHaveBeenCalledWith('unknown');
  });

  test.each(['not_available', 'error'])('opens the share sheet when mail reports %s', async error => {
    mockMailCallback(error);
    openShareSheet.mockResolvedValue({ success: true });

    await startSending();

    expect(openShareSheet).toHaveBeenCalledWith(expect.objectContaining({ url: `file://${PATH}`, type: 'text/csv' }));
  });

  test.each([true, false])('resolves unknown on return from a share sheet whose success is %s', async success => {
    mockMailCallback('not_available');
    openShareSheet.mockResolvedValue({ success });
    await startSending();

    await changeAppState('background');
    expect(onResult).not.toHaveBeenCalled();
    await changeAppState('active');

    expect(onResult).toHaveBeenCalledWith('unknown');
  });

  test('reports unavailable when the share sheet also fails', async () => {
    mockMailCallback('not_available');
    openShareSheet.mockRejectedValue(new Error('not_available'));

    await startSending();

    expect(onResult).toHaveBeenCalledWith('unavailable');
  });
});
