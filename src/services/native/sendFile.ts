import { AppState, Platform } from 'react-native';
import Mailer from 'react-native-mail';
import Share, { type ShareOptions } from 'react-native-share';
import type { SendResult } from '../services';

/** The time that another Android app has to take the foreground. In split-screen mode it never does. */
export const LAUNCH_TIMEOUT_MS = 5_000;

const MIME_TYPES_BY_EXTENSION: Partial<Record<string, string>> = { csv: 'text/csv', json: 'application/json' };

type MailOptions = Parameters<typeof Mailer.mail>[0];

export async function sendFile(path: string, subject: string): Promise<SendResult> {
  const mimeType = getMimeType(path);
  // Without `name`, iOS strips the extension from the attachment.
  const mailOptions = { subject, attachments: [{ path, mimeType, name: path.slice(path.lastIndexOf('/') + 1) }] };
  const shareOptions = { subject, url: `file://${encodeURI(path)}`, type: mimeType, failOnCancel: false };
  const isAndroid = Platform.OS === 'android';

  const mailResult = await (isAndroid ? openAndroidMailComposer(mailOptions) : openIosMailComposer(mailOptions));
  if (mailResult !== 'unavailable') {
    return mailResult;
  }
  return isAndroid ? openAndroidShareSheet(shareOptions) : openIosShareSheet(shareOptions);
}

function getMimeType(path: string): string {
  const mimeType = MIME_TYPES_BY_EXTENSION[path.slice(path.lastIndexOf('.') + 1)];
  if (mimeType === undefined) {
    throw new Error(`path (${path}) must end in .csv or .json`);
  }
  return mimeType;
}

function openIosMailComposer(options: MailOptions): Promise<SendResult> {
  return new Promise((resolve, reject) => {
    Mailer.mail(options, (error, event) => {
      if (error === 'not_available') {
        resolve('unavailable');
      } else if (error) {
        // The share sheet is no fallback here: iOS cannot present it while the composer is being dismissed.
        reject(new Error(`The mail composer reported an error: ${error}`));
      } else {
        // The other events are 'cancelled' and 'saved', a draft that has not left the device.
        resolve(event === 'sent' ? 'sent' : 'cancelled');
      }
    });
  });
}

function openIosShareSheet(options: ShareOptions): Promise<SendResult> {
  return Share.open(options).then(
    ({ success }) => (success ? 'sent' : 'cancelled'),
    () => 'unavailable',
  );
}

/** On Android the library calls back only when it cannot launch a mail app. */
function openAndroidMailComposer(options: MailOptions): Promise<SendResult> {
  return launchAndroidActivity(onFailure => Mailer.mail(options, onFailure));
}

/** The resolved value is ignored: many share targets return RESULT_CANCELED after a successful send. */
function openAndroidShareSheet(options: ShareOptions): Promise<SendResult> {
  return launchAndroidActivity(onFailure => Share.open(options).catch(onFailure));
}

/** Resolves to 'unknown' when the user is back in this app, and to 'unavailable' when `launch` reports a failure. */
function launchAndroidActivity(launch: (onFailure: () => void) => void): Promise<SendResult> {
  return new Promise(resolve => {
    const timeoutId = setTimeout(() => finishWaiting('unknown'), LAUNCH_TIMEOUT_MS);
    const subscription = AppState.addEventListener('change', state =>
      state === 'active' ? finishWaiting('unknown') : clearTimeout(timeoutId),
    );

    function finishWaiting(result: SendResult): void {
      clearTimeout(timeoutId);
      subscription.remove();
      resolve(result);
    }

    launch(() => finishWaiting('unavailable'));
  });
}
