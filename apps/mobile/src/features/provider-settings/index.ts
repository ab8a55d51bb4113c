export * from './ui/DutySwitch';
export * from './ui/ProviderSettings';
