export { PostPage as default } from '@/pages/PostPage';
