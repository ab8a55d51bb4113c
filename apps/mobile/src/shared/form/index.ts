export * from './confirm-discard-draft';
export * from './fields';
export * from './FormDay';
export * from './number-fields';
export * from './schema-form';
export * from './use-ask-before-leaving';
export * from './use-field';
