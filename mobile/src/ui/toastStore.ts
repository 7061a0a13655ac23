import { create } from 'zustand';

import type { Action } from './Button';
import type { IconComponent } from './Icon';

export interface Toast {
  message: string;
  icon?: IconComponent;
  action?: Action;
}

export const useToastStore = create<{ toast: Toast | null }>(() => ({ toast: null }));

/** Shows `toast` in place of the current one. Callable outside React. */
export function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
}

export function hideToast(): void {
  useToastStore.setState({ toast: null });
}
