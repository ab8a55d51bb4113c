export * from './api/me';
export * from './model/as-member';
export * from './model/member';
export * from './model/session';
export * from './ui/ProfileFields';
