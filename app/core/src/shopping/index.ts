export * from './shoppingAmount';
export * from './shoppingList';
