export * from './documents';
export * from './fileNames';
export * from './members';
export * from './merge';
export * from './teams';
export * from './types';
export * from './versions';
