export * from './allowedFoods';
export * from './classifyFood';
export * from './food';
export * from './householdMeasure';
export * from './nutrients';
export * from './staple';
export * from './stapleCatalog';
