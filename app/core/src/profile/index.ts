export * from './foodPreferences';
export * from './profile';
export * from './weeklyCycle';
