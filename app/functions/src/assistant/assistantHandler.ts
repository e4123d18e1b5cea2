import {
  assistantRequestSchema,
  DAILY_LIMIT_ERROR_DETAILS,
  type AssistantRequest,
  type AssistantResponse,
} from '@macrocycle/core';
import type { Firestore } from 'firebase-admin/firestore';
import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { z } from 'zod';

import type { ReceiptVerifier } from '../subscriptions/receiptVerifier';
import { findSubscriptionHash } from '../subscriptions/subscriptionCache';
import type { LanguageModel } from './languageModel';
import { MAX_REQUESTS_PER_DAY, reserveRequest } from './usage';

/** Leaves 3 seconds of the app's 20-second timeout for the network and a cold start. */
const DEFAULT_TIMEOUT_MS = 17_000;

interface AssistantHandlerOptions {
  firestore: Firestore;
  receiptVerifier: ReceiptVerifier;
  languageModel: LanguageModel;
  /** Covers the whole request: the store, Firestore and the model. */
  timeoutMs?: number;
}

export type AssistantHandler = (request: { data: unknown }) => Promise<AssistantResponse>;

function parseRequest(data: unknown): AssistantRequest {
  const result = assistantRequestSchema.safeParse(data);
  if (result.success) return result.data;

  const isOnlyReceiptInvalid = result.error.issues.every(({ path }) => path[0] === 'receipt');
  throw new HttpsError(
    isOnlyReceiptInvalid ? 'permission-denied' : 'invalid-argument',
    z.prettifyError(result.error),
  );
}

async function answerRequest(
  { firestore, receiptVerifier, languageModel }: AssistantHandlerOptions,
  { message, context, receipt }: AssistantRequest,
  signal: AbortSignal,
): Promise<AssistantResponse> {
  const now = new Date();
  const subscriptionHash = await findSubscriptionHash(firestore, receiptVerifier, receipt, now);
  if (!subscriptionHash) {
    throw new HttpsError('permission-denied', 'receipt has no active subscription');
  }

  const isReserved = await reserveRequest(firestore, subscriptionHash, now);
  if (!isReserved) {
    throw new HttpsError(
      'resource-exhausted',
      `The subscription has reached its limit of ${MAX_REQUESTS_PER_DAY} requests per day`,
      DAILY_LIMIT_ERROR_DETAILS,
    );
  }

  return { text: await languageModel.answerQuestion({ message, context }, signal) };
}

function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_, reject) => {
    signal.addEventListener('abort', () => reject(signal.reason));
  });
}

/** Returns the handler of the `assistant` callable. It rejects only with an `HttpsError`. */
export function createAssistantHandler(options: AssistantHandlerOptions): AssistantHandler {
  return async ({ data }) => {
    const request = parseRequest(data);
    const signal = AbortSignal.timeout(options.timeoutMs ?? DEFAULT_TIMEOUT_MS);
    try {
      // The race bounds the Firestore and App Store clients, which accept no AbortSignal.
      return await Promise.race([answerRequest(options, request, signal), rejectOnAbort(signal)]);
    } catch (error) {
      if (error instanceof HttpsError) throw error;
      // Only the name and message: the other properties of a client error can hold the request.
      logger.error('assistant request failed', { reason: String(error) });
      throw new HttpsError('unavailable', 'An upstream service failed or timed out');
    }
  };
}
