export * from './ui/ChangePhone';
export * from './ui/MembersOnly';
export * from './ui/SignOutButton';
