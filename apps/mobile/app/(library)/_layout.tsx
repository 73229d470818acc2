export { LibraryLayout as default } from '@/shell/LibraryLayout';

export const unstable_settings = { anchor: '(tabs)' };
