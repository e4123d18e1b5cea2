import type { LaunchOptions } from './launchOptions';

/** Reads the `launch` query parameter and removes it, so that a reload keeps the data. */
function consumeLaunchParameter(): LaunchOptions | null {
  const url = new URL(location.href);
  const json = url.searchParams.get('launch');
  if (json === null) return null;

  url.searchParams.delete('launch');
  history.replaceState(null, '', url);
  return JSON.parse(json);
}

export const launchOptions = consumeLaunchParameter();
