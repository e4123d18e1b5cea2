export * from './planDay';
