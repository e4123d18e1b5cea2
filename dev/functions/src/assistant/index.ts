import { getFirestore } from 'firebase-admin/firestore';
import { onCall } from 'firebase-functions/https';

import { createAssistantHandler } from '../../../../app/functions/src/assistant/assistantHandler';
import { fakeReceiptVerifier } from './fakeReceiptVerifier';
import { selectLanguageModel } from './selectLanguageModel';

export const assistant = onCall((request) => {
  const handleRequest = createAssistantHandler({
    firestore: getFirestore(),
    receiptVerifier: fakeReceiptVerifier,
    languageModel: selectLanguageModel(process.env),
  });
  return handleRequest(request);
});
