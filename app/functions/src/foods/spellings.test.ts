import { createSpeller } from './spellings';

const listSpellings = createSpeller(['salt', 'beef', 'beet', 'salmon', 'fairlife']);

test('corrects a typo to the most frequent term', () => {
  expect(listSpellings(['beex']).likely).toEqual([['beex'], ['beef']]);
});

test('leaves a known term uncorrected', () => {
  expect(listSpellings(['beet']).likely).not.toContainEqual(['beef']);
});

test('treats the correction of an incomplete last word as unlikely', () => {
  const { likely, unlikely } = listSpellings(['salm']);

  expect(likely).not.toContainEqual(['salt']);
  expect(unlikely).toEqual([['salt']]);
});

test('joins adjacent words that form a known term', () => {
  expect(listSpellings(['fair', 'life']).likely).toContainEqual(['fairlife']);
});
