export * from './case-file';
export * from './common';
export * from './decisions';
export * from './failures';
export * from './queue';
export * from './sign-in';
