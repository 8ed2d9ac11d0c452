// Crashlytics has no web version, so the browser's console is the only record.
export const startCrashReports = () => undefined;

export const reportError = (error: Error) => console.warn(error);
