import { initializeApp } from 'firebase-admin/app';

initializeApp();

export * from './assistant';
export * from './foods';
