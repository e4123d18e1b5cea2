import { useQuery } from '@tanstack/react-query';
import { startOfMinute } from 'date-fns/startOfMinute';

export const CLOCK_POLL_INTERVAL_MS = 15_000;

function getMinuteTimestamp(): number {
  return startOfMinute(Date.now()).getTime();
}

/** Returns the current time, truncated to the minute, and renders again when it changes. */
export function useCurrentTime(): Date {
  const { data: timestamp } = useQuery({
    queryKey: ['currentTime'],
    queryFn: getMinuteTimestamp,
    initialData: getMinuteTimestamp,
    refetchInterval: CLOCK_POLL_INTERVAL_MS,
  });
  return new Date(timestamp);
}
