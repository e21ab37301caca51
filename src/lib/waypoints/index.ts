export * from './folders';
export * from './records';
export * from './types';
export * from './validation';
