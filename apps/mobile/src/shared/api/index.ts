export * from './client';
export * from './connection';
export * from './failure';
export * from './failure-text';
export * from './offline-copy';
export * from './paged-query';
export * from './query-client';
export * from './use-refetch-on-return';
