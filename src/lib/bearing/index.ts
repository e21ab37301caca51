export * from './angles';
export * from './bearing';
export * from './magneticField';
export * from './northOffsets';
