import { createStore, type StoreApi } from 'zustand/vanilla';

interface ToastState {
  message: string | null;
  showToast(message: string): void;
  hideToast(): void;
}
export type ToastStore = StoreApi<ToastState>;

export function createToastStore(): ToastStore {
  return createStore<ToastState>((set) => ({
    message: null,
    showToast: (message) => set({ message }),
    hideToast: () => set({ message: null }),
  }));
}
