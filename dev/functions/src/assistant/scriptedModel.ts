import type { LanguageModel } from '../../../../app/functions/src/assistant/languageModel';

const STAND_IN_NOTICE = '(Scripted stand-in for development, not a language model.)';

interface Script {
  introduction: string;
  /** Selects the lines of the context that the answer quotes. */
  linePattern?: RegExp;
}

/** The first script whose `messagePattern` matches is used. */
const SCRIPTS: (Script & { messagePattern: RegExp })[] = [
  {
    messagePattern: /steroid|\bclen|\bdrug|diuretic|laxative|dehydrat|starve|starvation|cut water/i,
    introduction:
      "I can't help with drugs, diuretics, dehydration or starvation. They can do serious harm, so please talk to a doctor.",
  },
  {
    messagePattern: /\b(swap|replace|instead|substitut|alternative)/i,
    introduction:
      'Open the meal and choose Swap on that food. The grams are set to match your target.',
    linePattern: /^(Next meal|Diet|Excluded foods):/,
  },
  {
    messagePattern: /\b(weight|trend|progress|on track|losing|stall|plateau)/i,
    introduction: 'Judge your progress by the trend, not by one weigh-in.',
    linePattern: /^(\w+ weight|Weight trend|Target date):/,
  },
  {
    messagePattern: /\b(left|remain|so far)/i,
    introduction: 'Here is where today stands.',
    linePattern: /^(Eaten|Remaining):/,
  },
  {
    messagePattern: /\b(next|hungry|hunger|starving|snack)/i,
    introduction: 'Water and green vegetables help between meals.',
    linePattern: /^(Next meal|Remaining):/,
  },
  {
    messagePattern: /\b(meal|eat|train|workout)/i,
    introduction: "Here are today's meals.",
    linePattern: /^Meal \d/,
  },
];

const DEFAULT_SCRIPT: Script = {
  introduction: 'You can ask what is left today, what to eat next or how your weight is moving.',
  linePattern: /^(Day type|Targets):/,
};

/** Answers by keyword with lines of the context that `buildAssistantContext` produces. */
export const scriptedModel: LanguageModel = {
  async answerQuestion({ message, context }) {
    const { introduction, linePattern } =
      SCRIPTS.find(({ messagePattern }) => messagePattern.test(message)) ?? DEFAULT_SCRIPT;
    const quotedLines = context.split('\n').filter((line) => linePattern?.test(line));
    return [introduction, ...quotedLines, STAND_IN_NOTICE].join('\n\n');
  },
};
