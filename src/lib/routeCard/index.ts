export * from './document';
export * from './paper';
export * from './types';
