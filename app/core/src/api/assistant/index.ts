export * from './assistantContext';
export * from './assistantRequest';
export * from './chatMessage';
export * from './messageUsage';
export * from './pricing';
export * from './receipt';
