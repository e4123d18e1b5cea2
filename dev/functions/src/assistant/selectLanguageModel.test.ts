import { startStubServer } from '../../../../app/functions/src/testing/stubServer';
import { scriptedModel } from './scriptedModel';
import { selectLanguageModel } from './selectLanguageModel';

test('selects the scripted stand-in without model variables', () => {
  expect(selectLanguageModel({})).toBe(scriptedModel);
});

test('selects the endpoint in MODEL_BASE_URL', async () => {
  const modelServer = await startStubServer();
  modelServer.setResponse(200, { choices: [{ message: { content: 'From the endpoint' } }] });

  const answer = await selectLanguageModel({ MODEL_BASE_URL: modelServer.url, MODEL_NAME: 'test' })
    .answerQuestion({ message: 'Hello', context: '' }, new AbortController().signal)
    .finally(modelServer.close);

  expect(answer).toBe('From the endpoint');
});

test('throws when MODEL_NAME is set without MODEL_BASE_URL', () => {
  expect(() => selectLanguageModel({ MODEL_NAME: 'test' })).toThrow('MODEL_BASE_URL');
});
