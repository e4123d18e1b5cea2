export * from './localDate';
export * from './localTime';
export * from './planDate';
