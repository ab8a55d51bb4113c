export * from './live';
export * from './socket';
