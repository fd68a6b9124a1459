import Bugsnag, { type Event } from '@bugsnag/expo';
import NetInfo from '@react-native-community/netinfo';
import { isAxiosError } from 'axios';

import { errorCodeOf } from './error-code';

/** Reports an error that the app has caught. Those it does not catch report themselves. */
export type ReportError = (error: Error) => void;

const UUID = /[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}/gi;

/** With no key, nothing is started and nothing leaves the phone. */
export function startCrashReports(apiKey: string | undefined): ReportError {
  if (!apiKey) return () => undefined;

  // Bugsnag watches the network through NetInfo, which on iOS would keep calling Google.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  const client = Bugsnag.start({
    apiKey,
    autoTrackSessions: false,
    // Left out are logs and requests, which can hold anything, a signed playback URL included.
    enabledBreadcrumbTypes: ['state', 'error'],
    // Bugsnag attaches a thrown value that is not an Error whole, under this key.
    redactedKeys: ['non-error parameter'],
    logger: null,
    onError: [skipRepeatedCalls(), withholdMessages],
  });
  return (error) => client.notify(error);
}

/** Polling through an outage would otherwise send the same report every two seconds. */
function skipRepeatedCalls(): (event: Event) => boolean {
  const reported = new Set<string>();
  return (event) => {
    if (!isAxiosError(event.originalError)) return true;
    const failure = summarise(event.originalError);
    // Every failed call has the same stack, by which Bugsnag would file them as one error.
    event.groupingHash = failure;
    const isNew = !reported.has(failure);
    reported.add(failure);
    return isNew;
  };
}

/**
 * A library's message can quote a note, a file or an address, and no pattern can tell a note from
 * other words. So no message is sent: the error's class, code and stack say what went wrong.
 */
function withholdMessages(event: Event): void {
  event.clearMetadata('error cause');
  for (const error of event.errors) {
    const message = error.errorMessage;
    // A stack begins with its message, where a line such as "at 10:30" is read as a frame.
    error.stacktrace = error.stacktrace.filter((frame) => !message.includes(frame.file));
    error.errorMessage = summarise(event.originalError);
  }
}

/** Says what failed in the app's own words, such as `POST /lifts/:id/video: 503`. */
function summarise(error: unknown): string {
  const code = errorCodeOf(error) ?? 'Message withheld';
  if (!isAxiosError(error)) return code;
  const { method = '', url = '' } = error.config ?? {};
  const route = url.replace(/\?.*/, '').replace(UUID, ':id');
  return `${method.toUpperCase()} ${route}: ${error.response?.status ?? code}`;
}
