export { MemberLayout as default } from '@/root/layouts';
