export * from './model/use-language-sync';
export * from './ui/ProfileForm';
