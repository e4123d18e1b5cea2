import { createChatCompletionsModel } from '../../../../app/functions/src/assistant/chatCompletionsModel';
import type { LanguageModel } from '../../../../app/functions/src/assistant/languageModel';
import { scriptedModel } from './scriptedModel';

/** Returns a client of the endpoint that `environment` names, or else the scripted stand-in. */
export function selectLanguageModel(environment: NodeJS.Dict<string>): LanguageModel {
  const {
    MODEL_BASE_URL: baseUrl,
    MODEL_NAME: modelName,
    MODEL_API_KEY: apiKey = '',
  } = environment;
  if (!baseUrl && !modelName) return scriptedModel;
  if (!baseUrl || !modelName) throw new Error('Set both MODEL_BASE_URL and MODEL_NAME, or neither');
  return createChatCompletionsModel({ baseUrl, modelName, apiKey });
}
