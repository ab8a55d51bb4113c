export { ChangePhonePage as default } from '@/pages/ChangePhonePage';
