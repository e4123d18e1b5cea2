import { toInstant } from '@macrocycle/core';
import range from 'lodash/range';

import { CHAT_PAGE_SIZE, deleteChatMessages, readChatPage } from '@/db/chatMessages';
import type { Database } from '@/db/database';
import { createTestDatabase, DEFAULT_NOW, MONDAY } from '@/testing/testDatabase';

import { runAction } from './action';
import { markQuestionFailed, saveAnswer, saveQuestion } from './chat';
import { logWeight } from './weightEntries';

let database: Database;

beforeEach(async () => {
  database = await createTestDatabase();
});

function askQuestion(id: string, now = DEFAULT_NOW) {
  return runAction(database, saveQuestion, { id, text: `Question ${id}` }, now);
}

function answerQuestion(questionId: string) {
  return runAction(database, saveAnswer, { questionId, text: `Answer ${questionId}` }, DEFAULT_NOW);
}

function readPage(beforeId?: string) {
  return database.runTransaction((connection) => readChatPage(connection, beforeId));
}

test('an answer marks its question sent and follows it', async () => {
  await askQuestion('1');

  await answerQuestion('1');

  expect(await readPage()).toMatchObject([
    { role: 'assistant', text: 'Answer 1', status: 'sent' },
    { role: 'user', text: 'Question 1', status: 'sent' },
  ]);
});

test('a retry moves the question to the end without duplicating it', async () => {
  await askQuestion('1');
  await runAction(database, markQuestionFailed, '1');
  await askQuestion('2');

  await askQuestion('1');

  expect(await readPage()).toMatchObject([{ id: '1', status: 'sending' }, { id: '2' }]);
});

test('an answer to a deleted question is discarded', async () => {
  await askQuestion('1');
  await database.runTransaction(deleteChatMessages);

  await answerQuestion('1');

  expect(await readPage()).toEqual([]);
});

test('the context ends with the previous exchange, the newest message first', async () => {
  await askQuestion('1');
  await answerQuestion('1');

  const context = await askQuestion('2');

  expect(context.split('\n').slice(-2)).toEqual([
    'Previous message -1 (assistant): Answer 1',
    'Previous message -2 (user): Question 1',
  ]);
});

test('the context describes a day whose week was not stored yet', async () => {
  const context = await askQuestion('1', toInstant('2027-04-05', '00:00'));

  expect(context).toContain('Today: 2027-04-05');
});

test("the context keeps the stored week's maintenance calories after a weigh-in", async () => {
  await runAction(database, logWeight, { date: MONDAY, weightKg: 80 }, DEFAULT_NOW);

  const context = await askQuestion('1');

  expect(context).toContain('Targets calculated for: 85 kg\nMaintenance: 2837 kcal');
});

test('consecutive pages contain every message once', async () => {
  const ids = range(CHAT_PAGE_SIZE + 2).map(String);
  for (const id of ids) await askQuestion(id);

  const firstPage = await readPage();
  const secondPage = await readPage(firstPage.at(-1)?.id);

  expect(firstPage).toHaveLength(CHAT_PAGE_SIZE);
  expect([...firstPage, ...secondPage].map(({ id }) => id).reverse()).toEqual(ids);
});
