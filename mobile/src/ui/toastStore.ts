import { create } from 'zustand';

import type { Action } from './Button';
import type { IconComponent } from './Icon';

export interface Toast {
  message: string;
  icon?: IconComponent;
  action?: Action;
}

export const useToastStore = create<{ toast: Toast | null; openSheetCount: number }>(() => ({
  toast: null,
  openSheetCount: 0,
}));

/** Keeps toasts at the top of the window, clear of a sheet's buttons, until the result is called. */
export function registerOpenSheet(): () => void {
  useToastStore.setState((state) => ({ openSheetCount: state.openSheetCount + 1 }));
  return () => useToastStore.setState((state) => ({ openSheetCount: state.openSheetCount - 1 }));
}

/** Shows `toast` in place of the current one. Callable outside React. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
