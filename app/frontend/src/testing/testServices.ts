import type { Database } from '@/db/database';
import type { Network } from '@/services/network';
import type { Services } from '@/services/services';

import { FakeBilling } from '../../../../dev/FakeBilling';
import { FakeCamera } from '../../../../dev/standIns/FakeCamera';
import { FakeFiles } from '../../../../dev/standIns/FakeFiles';
import { FakeNotifications } from '../../../../dev/standIns/FakeNotifications';
import { MemorySecureStorage } from '../../../../dev/standIns/MemorySecureStorage';
import { createTestNativeControls } from './testNativeControls';

class TestNetwork implements Network {
  private isOnline = true;
  private listener?: (isOnline: boolean) => void;

  onConnectivityChange(listener: (isOnline: boolean) => void) {
    this.listener = listener;
    listener(this.isOnline);
    return () => {
      this.listener = undefined;
    };
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listener?.(isOnline);
  }
}

export function createTestServices(database: Database) {
  return {
    assistant: { sendMessage: jest.fn() },
    billing: new FakeBilling(new MemorySecureStorage()),
    camera: new FakeCamera(),
    database,
    files: new FakeFiles(),
    foodCatalog: { searchFoods: jest.fn().mockResolvedValue([]) },
    nativeControls: createTestNativeControls(),
    network: new TestNetwork(),
    notifications: new FakeNotifications(),
    secureStorage: new MemorySecureStorage(),
  } satisfies Services;
}

export type TestServices = ReturnType<typeof createTestServices>;
