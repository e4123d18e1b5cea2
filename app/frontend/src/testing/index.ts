export * from './interactions';
export * from './renderApp';
export * from './testDatabase';
export * from './testServices';
