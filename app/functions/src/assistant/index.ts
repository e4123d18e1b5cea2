import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';
import once from 'lodash/once';

import { createAssistantHandler, type AssistantHandler } from './assistantHandler';
import { createChatCompletionsModel } from './chatCompletionsModel';

const modelBaseUrl = defineString('MODEL_BASE_URL', {
  description: 'The URL of the language model API, without /chat/completions',
});
const modelName = defineString('MODEL_NAME', { description: 'The name of the language model' });
const modelApiKey = defineSecret('MODEL_API_KEY');

const appleAppId = defineInt('APPLE_APP_ID', { description: 'The numeric Apple ID of the app' });
const appleIssuerId = defineString('APPLE_ISSUER_ID', {
  description: 'The issuer ID of the In-App Purchase key',
});
const appleKeyId = defineString('APPLE_KEY_ID', {
  description: 'The ID of the In-App Purchase key',
});
const applePrivateKey = defineSecret('APPLE_PRIVATE_KEY');

const loadHandler = once(async (): Promise<AssistantHandler> => {
  // Every function loads this module, so a static import would slow the cold start of `foods`.
  const { createStoreVerifier } = await import('../subscriptions/storeVerifier');

  return createAssistantHandler({
    firestore: getFirestore(),
    receiptVerifier: createStoreVerifier({
      appAppleId: appleAppId.value(),
      issuerId: appleIssuerId.value(),
      keyId: appleKeyId.value(),
      privateKey: applePrivateKey.value(),
    }),
    languageModel: createChatCompletionsModel({
      baseUrl: modelBaseUrl.value(),
      modelName: modelName.value(),
      apiKey: modelApiKey.value(),
    }),
  });
});

export const assistant = onCall(
  {
    secrets: [modelApiKey, applePrivateKey],
    memory: '512MiB',
    maxInstances: 10,
    timeoutSeconds: 30,
  },
  async (request) => {
    // iOS can store a POST, with its message and receipt, in the system's HTTP cache.
    request.rawRequest.res?.set('Cache-Control', 'no-store');
    const handleRequest = await loadHandler();
    return handleRequest(request);
  },
);
