const STACK_FRAME_PATTERN = /^\s+at /;

export type ErrorReporter = (error: unknown) => void;

/** Keeps only the name and the stack frames. A message can contain coordinates or users' text. */
export function redactError(error: unknown): Error {
  if (!(error instanceof Error)) return new Error(`Thrown value of type ${typeof error}`);
  const frames = (error.stack ?? '')
    .replace(error.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME_PATTERN.test(line));
  return Object.assign(new Error(error.name), { stack: [error.name, ...frames].join('\n') });
}

async function loadCrashlytics(): Promise<ErrorReporter> {
  // A static import would throw in a build that does not link Firebase.
  const { getCrashlytics, recordError } = await import('@react-native-firebase/crashlytics');
  // getCrashlytics installs a global handler that uploads error.message.
  const crashlytics = getCrashlytics();
  const handleError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => handleError(redactError(error), isFatal));
  return (error) => recordError(crashlytics, redactError(error));
}

export function startCrashReporter(): ErrorReporter {
  const reporter = loadCrashlytics();
  return (error) => void reporter.then((reportError) => reportError(error));
}
