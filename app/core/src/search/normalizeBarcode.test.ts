import { normalizeBarcode } from './normalizeBarcode';

test.each([
  ['UPC-A', '036000291452'],
  ['EAN-13', '0036000291452'],
  ['GTIN-14', '00036000291452'],
  ['UPC-A without its leading zero', '36000291452'],
  ['UPC-A without its check digit', '03600029145'],
  ['UPC-A as printed', ' 0 36000-29145 2 '],
])('returns the same GTIN for %s', (_format, text) => {
  expect(normalizeBarcode(text)).toBe('00036000291452');
});

test.each([
  ['04252614', '00042100005264'],
  ['01234531', '00012300000451'],
  ['01234543', '00012340000053'],
  ['01234565', '00012345000065'],
  ['000001234565', '00012345000065'],
])('expands the UPC-E code %s', (text, expectedGtin) => {
  expect(normalizeBarcode(text)).toBe(expectedGtin);
});

test('pads an EAN-8 code without expanding it', () => {
  expect(normalizeBarcode('96385074')).toBe('00000096385074');
});

test.each(['', '1234567', '123456789012345', 'beef 12345678'])('returns null for %j', (text) => {
  expect(normalizeBarcode(text)).toBeNull();
});
