export * from './foodSearch';
