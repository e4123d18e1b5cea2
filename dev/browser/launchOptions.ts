import type { Settings } from '@/constants/settings';

import type { FakeBilling } from '../FakeBilling';
import type { Scenario } from '../demo/scenarios';

/** The JSON value of the preview's `launch` query parameter, which end-to-end tests set. */
export interface LaunchOptions {
  /** Null for a new user. */
  scenario: Scenario | null;
  textScale: Settings['textScale'];
  isPro?: boolean;
  billingOutcome?: FakeBilling['outcome'];
  /** The answer to the camera and notification prompts. */
  permissionAnswer?: 'granted' | 'denied';
  /** Runs after `scenario` is loaded, to damage the database for the recovery screen. */
  sqlScript?: string;
}
