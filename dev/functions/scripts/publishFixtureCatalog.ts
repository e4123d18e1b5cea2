import { buildFixtureImage } from '../../../app/functions/src/testing/fixtureCatalog';
import { runCommand } from '../../../scripts/runCommand';
import { publishToEmulator } from './publishToEmulator';

runCommand(async () => publishToEmulator(await buildFixtureImage()));
