import { create } from 'zustand';

import { getErrorMessage } from '@/api/error-messages';

import type { Action } from './action';

export interface ToastContent {
  message: string;
  action?: Action;
}

interface ToastState {
  toastId: number;
  content: ToastContent | null;
}

export const useToastStore = create<ToastState>(() => ({ toastId: 0, content: null }));

/** Shows `message` for a few seconds, replacing the current toast. */
export function showToast(message: string, action?: Action): void {
  useToastStore.setState(({ toastId }) => ({ toastId: toastId + 1, content: { message, action } }));
}

export function showErrorToast(error: unknown): void {
  showToast(getErrorMessage(error));
}

export function hideToast(): void {
  useToastStore.setState({ content: null });
}
