export { RecycleBinScreen as default } from '@/files/RecycleBinScreen';
