export { NoticeSettingsPage as default } from '@/pages/NoticeSettingsPage';
