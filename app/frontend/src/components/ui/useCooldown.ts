import { useEffect, useState } from 'react';

const DOUBLE_TAP_INTERVAL_MS = 450;

interface Cooldown {
  isCoolingDown: boolean;
  startCooldown: () => void;
}

/** For a button whose target changes when it is pressed: disables it for the rest of a double tap. */
export function useCooldown(): Cooldown {
  const [isCoolingDown, setIsCoolingDown] = useState(false);
  useEffect(() => {
    if (!isCoolingDown) return;
    const timeout = setTimeout(() => setIsCoolingDown(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, [isCoolingDown]);
  return { isCoolingDown, startCooldown: () => setIsCoolingDown(true) };
}
