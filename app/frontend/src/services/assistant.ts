import {
  assistantResponseSchema,
  DAILY_LIMIT_ERROR_DETAILS,
  type AssistantRequest,
} from '@macrocycle/core';
import { initializeApp } from 'firebase/app';
import { FunctionsError, getFunctions, httpsCallable } from 'firebase/functions';

import { AssistantError, type AssistantErrorCode } from './assistantError';

const TIMEOUT_MS = 20_000;

export interface Assistant {
  /** Sends `request` once and returns the answer. Rejects only with an `AssistantError`. */
  sendMessage(request: AssistantRequest): Promise<string>;
}

function getErrorCode(error: unknown): AssistantErrorCode {
  if (!(error instanceof FunctionsError)) return 'unavailable';
  if (error.code === 'functions/permission-denied') return 'notEntitled';
  return error.details === DAILY_LIMIT_ERROR_DETAILS ? 'limitReached' : 'unavailable';
}

/** Returns a client of the callable function at `<functionsUrl>/assistant`. */
export function createAssistant(functionsUrl: string): Assistant {
  // With a custom domain, the SDK reads no project option.
  const functions = getFunctions(initializeApp({}), functionsUrl);
  const callAssistant = httpsCallable<AssistantRequest>(functions, 'assistant', {
    timeout: TIMEOUT_MS,
  });

  return {
    async sendMessage(request) {
      try {
        const { data } = await callAssistant(request);
        return assistantResponseSchema.parse(data).text;
      } catch (error) {
        throw new AssistantError(getErrorCode(error), { cause: error });
      }
    },
  };
}
