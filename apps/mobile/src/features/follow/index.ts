export * from './api/marks';
export * from './model/interest';
export * from './ui/buttons';
