export * from './client';
export * from './failure';
export * from './query-client';
export * from './session';
