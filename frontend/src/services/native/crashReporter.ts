import { getCrashlytics, recordError } from '@react-native-firebase/crashlytics';

import type { CrashReporter } from '../types';

const STACK_FRAME_PATTERN = /^\s+at .*(:\d+:\d+|\(native)\)?$/;

/** Copies the type and stack frames of `error`. Its message can quote user content. */
function redactError(error: unknown): Error {
  if (!(error instanceof Error)) {
    return new Error(`A value of type ${typeof error} was thrown`);
  }
  const lines = (error.stack ?? '').replace(error.message, '').split('\n');
  const redactedError = new Error(error.name);
  redactedError.name = error.name;
  redactedError.stack = [
    error.name,
    ...lines.filter((line) => STACK_FRAME_PATTERN.test(line)),
  ].join('\n');
  return redactedError;
}

export function createCrashlyticsReporter(): CrashReporter {
  // This call installs Crashlytics' handler of uncaught errors, which would send their messages.
  const crashlytics = getCrashlytics();
  const handleUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleUncaughtError(redactError(error), isFatal));

  return { recordError: (error) => recordError(crashlytics, redactError(error)) };
}
