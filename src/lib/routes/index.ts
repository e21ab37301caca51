export * from './measurement';
export * from './sketch';
export * from './stopEdit';
export * from './stops';
export * from './travelTime';
export * from './types';
export * from './validation';
