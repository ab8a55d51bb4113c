export * from './model/use-live-chat';
export * from './ui/ChatButton';
export * from './ui/Thread';
