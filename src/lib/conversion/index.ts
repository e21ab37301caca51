export * from './namedSystem';
export * from './readings';
export * from './recentConversion';
export * from './rows';
