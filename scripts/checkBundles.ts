// Exports the production iOS and Android bundles and checks their modules and size.
import { execSync } from 'node:child_process';
import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

const PLATFORMS = ['ios', 'android'] as const;
const OUTPUT_DIRECTORY = path.resolve('app/frontend/dist');
const MAX_BUNDLE_MEGABYTES = 7;

/** Source paths are relative to the repository root. */
const ENTRY_SOURCE = '/app/frontend/index.ts';
const DEV_SOURCE_PREFIX = '/dev/';

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function readOutputJson<Content>(relativePath: string): Content {
  return JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, relativePath), 'utf8')) as Content;
}

function checkBundle(platform: string, bundlePath: string): void {
  const { sources } = readOutputJson<{ sources: string[] }>(`${bundlePath}.map`);
  const devSources = sources.filter((source) => source.startsWith(DEV_SOURCE_PREFIX));
  const megabytes = statSync(path.join(OUTPUT_DIRECTORY, bundlePath)).size / 1e6;
  console.log(`${platform}: ${megabytes.toFixed(2)} MB, ${sources.length} modules`);

  if (!sources.includes(ENTRY_SOURCE)) {
    throw new Error(
      `The ${platform} source map lacks ${ENTRY_SOURCE}, so its paths cannot be checked`,
    );
  }
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev modules: ${devSources.join(', ')}`);
  }
  if (megabytes > MAX_BUNDLE_MEGABYTES) {
    throw new Error(`The ${platform} bundle exceeds ${MAX_BUNDLE_MEGABYTES} MB`);
  }
}

execSync('npx expo export --source-maps', {
  cwd: 'app/frontend',
  stdio: 'inherit',
  env: {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    MACROCYCLE_FUNCTIONS_URL: 'https://functions.invalid',
  },
});
const { fileMetadata } = readOutputJson<ExportMetadata>('metadata.json');
for (const platform of PLATFORMS) checkBundle(platform, fileMetadata[platform].bundle);
