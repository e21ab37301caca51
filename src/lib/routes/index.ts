export * from './measurement';
export * from './stops';
export * from './travelTime';
export * from './types';
export * from './validation';
