export * from './datumForm';
export type { FieldError, FieldErrors, FormResult } from './formFields';
export * from './localGridForm';
export * from './records';
export * from './schemas';
