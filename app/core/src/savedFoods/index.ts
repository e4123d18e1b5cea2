export * from './savedFood';
