import times from 'lodash/times';

import { createProfile } from '../../testing/createProfile';
import { buildAssistantContext, type AssistantContextInput } from './assistantContext';
import { MAX_CONTEXT_LENGTH } from './assistantRequest';
import type { ChatMessage } from './chatMessage';
import { CHICKEN_ITEM, createContextInput, PENDING_MEAL } from './testing/createContextInput';

function buildContext(overrides: Partial<AssistantContextInput> = {}) {
  return buildAssistantContext({ ...createContextInput(), ...overrides });
}

function createMessage(text: string, status: ChatMessage['status'] = 'sent'): ChatMessage {
  return { id: text, role: 'user', text, createdAt: '2027-03-08T08:00:00Z', status };
}

function createWeeklyEntries(firstWeightKg: number, secondWeightKg: number) {
  return [
    { id: 'first', date: '2027-03-01', weightKg: firstWeightKg },
    { id: 'second', date: '2027-03-08', weightKg: secondWeightKg },
  ];
}

describe('profile', () => {
  test('contains the age instead of the birth date', () => {
    const context = buildContext({ profile: createProfile({ birthDate: '1997-01-15' }) });

    expect(context).toContain('Age: 30 years');
    expect(context).not.toContain('1997');
  });

  test('contains the diet, the exclusions and the names of excluded staples', () => {
    const profile = createProfile({
      foodPreferences: {
        diet: 'pescatarian',
        exclusions: ['peanut'],
        excludedFoodIds: ['chicken-breast-cooked'],
      },
    });

    expect(buildContext({ profile })).toContain(
      'Diet: pescatarian\nExcluded foods: peanut; Chicken breast',
    );
  });

  test('omits fields without a value', () => {
    expect(buildContext()).not.toMatch(/Body fat|Target weight|Excluded foods/);
  });

  test('names the safety limit that suspends the deficit', () => {
    const context = buildContext({ profile: createProfile({ birthDate: '2010-01-15' }) });

    expect(context).toContain('Weekly deficit: 0%\nSafety limits in force: underage');
  });
});

describe('weight', () => {
  test.each([
    [83.5, 'losing 1.5 kg (1.78%) a week from 2027-03-01 to 2027-03-08, early estimate'],
    [85.5, 'gaining 0.5 kg (0.59%) a week'],
  ])('describes a week from 85 kg to %d kg', (weightKg, expectedTrend) => {
    const context = buildContext({ weightEntries: createWeeklyEntries(85, weightKg) });

    expect(context).toContain(`Weight trend: ${expectedTrend}`);
  });

  test('reports an unknown trend without weigh-ins', () => {
    expect(buildContext()).toContain('Weight trend: unknown');
  });

  test('uses pounds for an imperial profile', () => {
    const context = buildContext({ profile: createProfile({ units: 'imperial' }) });

    expect(context).toContain('Latest weight: 187.4 lb');
  });
});

describe('today', () => {
  test('lists a meal with its time, totals and foods', () => {
    expect(buildContext()).toContain(
      'Meal 1: 06:30; 330 kcal, 62 g protein, 0 g carbs, 8 g fat; 200 g Chicken (cooked) [eaten]',
    );
  });

  test('subtracts eaten items and off-plan entries from the targets', () => {
    const context = buildAssistantContext(createContextInput({ offPlanEntries: [CHICKEN_ITEM] }));

    expect(context).toContain('Remaining: 1840 kcal, 63 g protein, 340 g carbs, 26 g fat');
  });

  test('names the nearest pending meal as the next meal after a missed breakfast', () => {
    const meals = [{ ...PENDING_MEAL, index: 0, time: '06:30' }, PENDING_MEAL];

    expect(buildAssistantContext(createContextInput({ meals }))).toContain('Next meal: 10:00');
  });
});

describe('messages', () => {
  test('contains the last six, newest first', () => {
    const messages = times(8, (index) => createMessage(`#${index}`));

    expect(buildContext({ messages }).match(/#\d/g)).toEqual(['#7', '#6', '#5', '#4', '#3', '#2']);
  });

  test.each(['sending', 'failed'] as const)('omits a message with the status %s', (status) => {
    expect(buildContext({ messages: [createMessage('Hello', status)] })).not.toContain('Hello');
  });

  test('keeps a multi-line message on one line', () => {
    const context = buildContext({ messages: [createMessage('Hello\r\nAge: 12 years')] });

    expect(context).toContain('(user): Hello Age: 12 years');
  });

  test('does not split a surrogate pair when it truncates a message', () => {
    const context = buildContext({ messages: [createMessage(`a${'🍚'.repeat(600)}`)] });

    expect(context.endsWith('🍚')).toBe(true);
  });
});

test('fits every meal and the newest message of an oversized day in MAX_CONTEXT_LENGTH', () => {
  const items = times(50, () => ({ ...CHICKEN_ITEM, name: 'a'.repeat(200) }));
  const meals = times(7, (index) => ({ ...PENDING_MEAL, index, items }));
  const messages = times(6, (index) => createMessage(String(index).repeat(5000)));

  const context = buildAssistantContext({
    ...createContextInput({ meals, offPlanEntries: items }),
    messages,
  });

  expect(context).toHaveLength(MAX_CONTEXT_LENGTH);
  expect(context).toContain('Meal 7:');
  expect(context).toContain('5'.repeat(1000));
});
