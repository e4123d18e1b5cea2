import { parseDecimal, parseWholeNumber } from './parseNumber';

const INVALID_TEXTS = [
  '',
  ' ',
  '.',
  'abc',
  '-5',
  '1e3',
  '0x10',
  'Infinity',
  '8 2',
  '1.2.3',
  '82 lb',
];

describe('parseDecimal', () => {
  test.each([
    '82.5',
    '82,5',
    ' 82.5 ',
    '082.50',
    '٨٢٫٥',
    '۸۲٫۵',
    '८२.५',
    '８２．５',
    '\u200f82,5\u00a0',
  ])('parses %p as 82.5', (text) => {
    expect(parseDecimal(text)).toBe(82.5);
  });

  test.each([
    ['82,', 82],
    ['.5', 0.5],
  ])('parses the partly typed %p', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  test.each(['1,500', '1.500'])('rejects %p, which can mean 1.5 or 1500', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  test.each(INVALID_TEXTS)('rejects %p', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });

  test('rejects a number that would overflow', () => {
    expect(parseDecimal('9'.repeat(400))).toBeNull();
  });
});

describe('parseWholeNumber', () => {
  test.each(['1500', ' 1500 ', '1,500', '1.500', '1 500', '1500.0'])(
    'parses %p as 1500',
    (text) => {
      expect(parseWholeNumber(text)).toBe(1500);
    },
  );

  test.each(['de-DE', 'de-CH', 'fr-FR', 'ar-EG', 'fa-IR', 'bn-BD', 'my-MM'])(
    'parses 1500 as locale %s formats it',
    (locale) => {
      expect(parseWholeNumber((1500).toLocaleString(locale))).toBe(1500);
    },
  );

  test.each(['1.5', '82,5', '1,50', '0.500'])('rejects the fraction %p', (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  });

  test.each(INVALID_TEXTS)('rejects %p', (text) => {
    expect(parseWholeNumber(text)).toBeNull();
  });
});
