export { ChatsPage as default } from '@/pages/ChatsPage';
