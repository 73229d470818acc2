export { FoldersScreen as default } from '@/files/FoldersScreen';
