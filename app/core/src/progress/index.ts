export * from './dietTrend';
export * from './insights';
export * from './intakeHistory';
export * from './weightEntry';
export * from './weightTrend';
