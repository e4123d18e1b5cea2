import { convertMeasurementInputs, createOnboardingValues } from './formValues';
import {
  formatHeightInput,
  formatWeightInput,
  parseHeightInput,
  parseWeightInput,
} from './measurementInput';

function formatNumber(value: number, fractionDigits: number) {
  return value.toFixed(fractionDigits);
}

test.each(['82,5', '82.5', ' 82.5 '])('parses the weight "%s" as 82.5 kg', (text) => {
  expect(parseWeightInput(text, 'metric')).toEqual({ text, value: 82.5 });
});

test.each(['', '20', '251', '-85', '8 5', 'abc'])('the weight "%s" has no value', (text) => {
  expect(parseWeightInput(text, 'metric').value).toBeNull();
});

test('rounds the text of a converted weight but not its value', () => {
  expect(formatWeightInput(85, 'imperial', formatNumber)).toEqual({ text: '187.4', value: 85 });
});

test('shows 182.6 cm as 6 ft 0 in and keeps its value', () => {
  expect(formatHeightInput(182.6, formatNumber)).toEqual({
    text: { cm: '182.6', feet: '6', inches: '0' },
    value: 182.6,
  });
});

test.each([
  ['5', '11', 180.34],
  ['6', '', 182.88],
  ['', '71', 180.34],
  ['5', '10,5', 179.07],
])('parses "%s" ft "%s" in as %d cm', (feet, inches, expectedCm) => {
  expect(parseHeightInput({ cm: '', feet, inches }, 'imperial').value).toBeCloseTo(expectedCm);
});

describe('convertMeasurementInputs', () => {
  const emptyValues = createOnboardingValues('metric');

  test('keeps 233 lb through a round trip', () => {
    const values = { ...emptyValues, weight: parseWeightInput('233', 'imperial') };

    const metricInputs = convertMeasurementInputs(values, 'metric', formatNumber);
    const { weight } = convertMeasurementInputs(metricInputs, 'imperial', formatNumber);

    expect(weight).toEqual({ text: '233.0', value: values.weight.value });
  });

  test('parses an out-of-range weight again in the new units', () => {
    const values = { ...emptyValues, weight: parseWeightInput('300', 'metric') };

    const { weight } = convertMeasurementInputs(values, 'imperial', formatNumber);

    expect(weight).toEqual({ text: '300', value: expect.closeTo(136.08) });
  });
});
