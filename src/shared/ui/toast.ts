import {create} from 'zustand';
import type {LabeledAction} from './labeledAction';

export interface Toast {
  message: string;
  tone?: 'success' | 'info' | 'danger';
  action?: LabeledAction;
}

export const useToastStore = create<{toast: Toast | null}>(() => ({
  toast: null,
}));

/** Replaces the current toast. */
export function showToast(toast: Toast): void {
  useToastStore.setState({toast});
}

export function hideToast(): void {
  useToastStore.setState({toast: null});
}
