import { create } from 'zustand';
import type { ToastMessage } from './toast';

const SHOWN_FOR = 15_000;
let timer: ReturnType<typeof setTimeout> | undefined;

export const useToast = create<{ message: ToastMessage | null }>(() => ({ message: null }));

export const hideToast = (): void => useToast.setState({ message: null });

/** Errors already stay in the screen, so the web shows only what can be opened. */
export function showToast(message: ToastMessage): void {
  if (!message.onPress) return;
  useToast.setState({ message });
  clearTimeout(timer);
  timer = setTimeout(hideToast, SHOWN_FOR);
}
