export * from './classifyFood';
export * from './food';
export * from './nutrients';
