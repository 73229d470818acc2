export { ActionItemsScreen as default } from '@/action-items/ActionItemsScreen';
