import { runInThisContext } from 'node:vm';

// Jest gives a test file a copy of `process.env`, and Node applies `TZ` only from the original.
const environment: NodeJS.ProcessEnv = runInThisContext('process.env');
const initialTimeZone = new Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the time zone of `Date` and `Intl` to the IANA name `timeZone` until the test ends. */
export function setTimeZone(timeZone: string): void {
  environment.TZ = timeZone;
}

afterEach(() => setTimeZone(initialTimeZone));
