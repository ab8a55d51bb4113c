export { TabsLayout as default } from '@/root/layouts';
