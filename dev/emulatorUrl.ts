/** Returns the base URL of the Functions emulator that `npm run dev` starts on `hostname`. */
export function getEmulatorUrl(hostname: string): string {
  return `http://${hostname}:5001/demo-macrocycle/us-central1`;
}
