export * from './assistantContext';
export * from './assistantRequest';
export * from './chatMessage';
export * from './receipt';
