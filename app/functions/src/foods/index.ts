import { getFirestore } from 'firebase-admin/firestore';
import { onRequest } from 'firebase-functions/https';

import { downloadCatalog } from './catalogStore';
import { createFoodsHandler } from './foodsHandler';
import { openCatalog } from './openCatalog';

export const foods = onRequest(
  { invoker: 'public', memory: '1GiB', concurrency: 80, maxInstances: 10, timeoutSeconds: 30 },
  createFoodsHandler(async () => openCatalog(await downloadCatalog(getFirestore()))),
);
