export * from './normalizeBarcode';
export * from './tokenizeSearchText';
