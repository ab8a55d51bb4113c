export * from './ui/Bell';
export * from './ui/NoticeBanner';
export * from './ui/NoticeCard';
export * from './ui/NoticeSwitches';
