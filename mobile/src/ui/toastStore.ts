import { create } from 'zustand';

import type { Action } from './Button';
import type { IconComponent } from './Icon';

export interface Toast {
  message: string;
  icon?: IconComponent;
  action?: Action;
}

interface ToastState {
  toast: Toast | null;
  openSheetCount: number;
  /** The heights of the focused screens' footers. */
  footers: readonly { height: number }[];
}

export const useToastStore = create<ToastState>(() => ({
  toast: null,
  openSheetCount: 0,
  footers: [],
}));

/** Keeps toasts above a screen footer of `height` until the result is called. */
export function registerFooter(height: number): () => void {
  const footer = { height };
  useToastStore.setState(({ footers }) => ({ footers: [...footers, footer] }));
  return () =>
    useToastStore.setState(({ footers }) => ({
      footers: footers.filter((other) => other !== footer),
    }));
}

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
