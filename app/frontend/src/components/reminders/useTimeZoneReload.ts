import { focusManager } from '@tanstack/react-query';
import { reloadAppAsync } from 'expo';
import { useEffect } from 'react';

function getSystemTimeZone(): string {
  return new Intl.DateTimeFormat().resolvedOptions().timeZone;
}

/**
 * Reloads the app when it resumes in another time zone. Hermes caches the zone of `Date` for the
 * lifetime of the runtime: https://github.com/facebook/hermes/issues/1751
 */
export function useTimeZoneReload(): void {
  useEffect(() => {
    const initialTimeZone = getSystemTimeZone();
    return focusManager.subscribe((isFocused) => {
      if (isFocused && getSystemTimeZone() !== initialTimeZone) {
        void reloadAppAsync('The system time zone changed');
      }
    });
  }, []);
}
