export * from './account';
export * from './common';
export * from './failures';
export * from './finding';
export * from './listings';
export * from './measures';
export * from './posting';
