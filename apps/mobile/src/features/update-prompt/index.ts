export * from './ui/UpdatePrompt';
