export { EditProfilePage as default } from '@/pages/EditProfilePage';
