import type { ConfigContext } from 'expo/config';
import { z } from 'zod';

/** Release builds on both platforms block cleartext HTTP. */
const functionsUrlSchema = z.url({ protocol: /^https$/ });

function readFunctionsUrl(): string {
  const value = process.env.MACROCYCLE_FUNCTIONS_URL;
  const result = functionsUrlSchema.safeParse(value);
  if (!result.success) {
    throw new Error(
      'MACROCYCLE_FUNCTIONS_URL must be the https base URL of the deployed functions, such as ' +
        `https://us-central1-<project id>.cloudfunctions.net; it is ${value ? `"${value}"` : 'not set'}.`,
    );
  }
  return result.data.replace(/\/+$/, '');
}

/** Adds the build-time settings to app.json, which Expo passes as `config`. */
export default function createConfig({
  config,
}: Pick<ConfigContext, 'config'>): ConfigContext['config'] {
  return { ...config, extra: { ...config.extra, functionsUrl: readFunctionsUrl() } };
}
