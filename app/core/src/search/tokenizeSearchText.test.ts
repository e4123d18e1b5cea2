import fc from 'fast-check';

import { tokenizeSearchText } from './tokenizeSearchText';

test('splits text into lower-case words and numbers', () => {
  expect(tokenizeSearchText(' Beef, GROUND (93%/7%) ')).toEqual(['beef', 'ground', '93', '7']);
});

test.each([
  ['Crème', 'creme'],
  ['Jalapeño', 'jalapeno'],
  ["Joe's", 'joes'],
  ['Joe’s', 'joe'],
  ['mac & cheese', 'mac and cheese'],
  ["mac 'n' cheese", 'mac and cheese'],
])('ignores the spelling difference between %s and %s', (first, second) => {
  expect(tokenizeSearchText(first)).toEqual(tokenizeSearchText(second));
});

test.each([
  ['eggs', 'egg'],
  ['blueberries', 'blueberry'],
  ['cookies', 'cookie'],
  ['potatoes', 'potato'],
  ['peaches', 'peach'],
  ['quiches', 'quiche'],
  ['pies', 'pie'],
  ['fries', 'fry'],
])('gives %s the tokens of its singular', (plural, singular) => {
  expect(tokenizeSearchText(plural)).toEqual(tokenizeSearchText(singular));
});

test.each([
  ['courgettes', 'zucchini'],
  ['beef mince', 'beef ground'],
  ['wholemeal bread', 'whole wheat bread'],
  ['tinned garbanzo beans', 'canned chickpeas'],
])('replaces the regional name in %s', (regionalName, usdaName) => {
  expect(tokenizeSearchText(regionalName)).toEqual(tokenizeSearchText(usdaName));
});

test.each(['blueberries', 'tomatoes', 'babybel', 'molasses', 'andouille'])(
  'keeps every prefix of %s a prefix of its token',
  (word) => {
    const [token = ''] = tokenizeSearchText(word);
    const prefixTokens = [...word].flatMap((_, index) =>
      tokenizeSearchText(word.slice(0, index + 1)),
    );

    expect(prefixTokens.filter((prefix) => token.startsWith(prefix))).toHaveLength(word.length);
  },
);

test.each(['', '"', '%', '_', '*', '🍗', '❤️'])('returns no tokens for %j', (text) => {
  expect(tokenizeSearchText(text)).toEqual([]);
});

test.each(['米', 'near', 'and', 'constructor'])('keeps %s as a token', (word) => {
  expect(tokenizeSearchText(word)).toEqual([word]);
});

test('never returns SQL or full-text query syntax', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary' }), fc.string(), (unicodeText, asciiText) => {
      expect(tokenizeSearchText(unicodeText + asciiText).join('')).not.toMatch(/["'%_*():^\\ -]/);
    }),
    { seed: 1 },
  );
});
