import { createDatabase } from '@/db/database';
import { createAssistant } from '@/services/assistant';
import { deviceNetwork } from '@/services/device/network';
import { openDeviceConnection } from '@/services/device/sqlite';
import { createFoodCatalog } from '@/services/foodCatalog';
import type { Services } from '@/services/services';

import { getEmulatorUrl } from '../emulatorUrl';
import { FakeBilling } from '../FakeBilling';
import { browserFiles } from '../standIns/browserFiles';
import { browserNativeControls } from '../standIns/browserNativeControls';
import { browserSecureStorage } from '../standIns/browserSecureStorage';
import { FakeCamera } from '../standIns/FakeCamera';
import { FakeNotifications } from '../standIns/FakeNotifications';

const functionsUrl = getEmulatorUrl(location.hostname);

export const services = {
  assistant: createAssistant(functionsUrl),
  billing: new FakeBilling(browserSecureStorage),
  camera: new FakeCamera(),
  database: createDatabase(openDeviceConnection),
  files: browserFiles,
  foodCatalog: createFoodCatalog(functionsUrl),
  nativeControls: browserNativeControls,
  network: deviceNetwork,
  notifications: new FakeNotifications(),
  secureStorage: browserSecureStorage,
} satisfies Services;
