export * from './dateLimits';
export * from './foodPreferences';
export * from './goalChange';
export * from './parseNumber';
export * from './profile';
export * from './units';
export * from './weeklyCycle';
