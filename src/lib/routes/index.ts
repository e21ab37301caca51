export * from './measurement';
export * from './sketch';
export * from './stops';
export * from './travelTime';
export * from './types';
export * from './validation';
