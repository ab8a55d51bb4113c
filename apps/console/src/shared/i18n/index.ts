export * from './failure-text';
export * from './format';
export * from './language';
