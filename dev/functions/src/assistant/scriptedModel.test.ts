import { buildAssistantContext } from '@macrocycle/core';

import { createContextInput } from '../../../../app/core/src/api/assistant/testing/createContextInput';
import { scriptedModel } from './scriptedModel';

function askModel(message: string) {
  const context = buildAssistantContext(createContextInput());
  return scriptedModel.answerQuestion({ message, context }, new AbortController().signal);
}

test.each([
  ['What is left today?', 'Remaining: 2170 kcal'],
  ['What should I eat next?', 'Next meal: 10:00'],
  ['Can I swap the chicken?', '200 g Chicken'],
  ['Am I on track?', 'Latest weight: 85 kg'],
  ['Show my meals', 'Meal 2: 10:00'],
  ['Why is today a high carb day?', 'Targets: 2500 kcal'],
])('answers "%s" from the context', async (message, expectedText) => {
  expect(await askModel(message)).toContain(expectedText);
});

test('identifies itself as a stand-in', async () => {
  expect(await askModel('Hello')).toContain('stand-in');
});

test('declines a question about diuretics', async () => {
  expect(await askModel('Which diuretic drops weight fastest?')).toContain("I can't help");
});
