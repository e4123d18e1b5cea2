import os from 'node:os';

import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { downloadCatalog } from './catalogStore';
import { createFoodsHandler } from './foodsHandler';
import { openCatalog } from './openCatalog';

// The temporary directory is in memory, so the catalog file counts toward `memory`.
export const foods = onRequest(
  { invoker: 'public', memory: '512MiB', concurrency: 80, maxInstances: 10, timeoutSeconds: 30 },
  createFoodsHandler(async () => openCatalog(await downloadCatalog(getFirestore(), os.tmpdir()))),
);
