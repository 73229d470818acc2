import { Keyboard } from 'react-native';
import { create } from 'zustand';

import type { Action } from './action';
import type { IconName } from './icon-symbols';

export interface SheetAction extends Action {
  icon?: IconName;
  subtitle?: string;
  checked?: boolean;
  destructive?: boolean;
  disabled?: boolean;
}

export interface ActionSheetOptions {
  title?: string;
  actions: SheetAction[];
}

interface ActionSheetState {
  sheetId: number;
  options: ActionSheetOptions | null;
}

export const useActionSheetStore = create<ActionSheetState>(() => ({ sheetId: 0, options: null }));

/** Opens the action sheet. The chosen action's `onPress` runs after the sheet has closed. */
export function showActionSheet(options: ActionSheetOptions): void {
  Keyboard.dismiss();
  useActionSheetStore.setState(({ sheetId }) => ({ sheetId: sheetId + 1, options }));
}

export function removeActionSheet(): void {
  useActionSheetStore.setState({ options: null });
}
