import { createSpeller } from './spellings';

const listSpellings = createSpeller([
  'salt',
  'best',
  'breast',
  'beef',
  'beet',
  'salmon',
  'fairlife',
]);

test('corrects a typo to the most frequent term', () => {
  expect(listSpellings('beex').likely).toEqual([['beex'], ['beef']]);
});

test("corrects a typo to a staple's word before a more frequent term", () => {
  expect(listSpellings('brest').likely).toEqual([['brest'], ['breast']]);
});

test('leaves a known term uncorrected', () => {
  expect(listSpellings('beet').likely).not.toContainEqual(['beef']);
});

test('treats the correction of an incomplete last word as unlikely', () => {
  const { likely, unlikely } = listSpellings('salm');

  expect(likely).not.toContainEqual(['salt']);
  expect(unlikely).toEqual([['salt']]);
});

test('joins adjacent words that form a known term', () => {
  expect(listSpellings('fair life').likely).toContainEqual(['fairlife']);
});
