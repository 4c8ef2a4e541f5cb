import { createStore, type StoreApi } from 'zustand/vanilla';

export interface Toast {
  text: string;
  kind: 'done' | 'problem';
}

export interface Toasts {
  state: StoreApi<{ toast: Toast | null }>;
  show(text: string, kind?: Toast['kind']): void;
  dismiss(): void;
}

export function createToasts(): Toasts {
  const state: Toasts['state'] = createStore<{ toast: Toast | null }>(() => ({ toast: null }));
  return {
    state,
    show: (text, kind = 'done') => state.setState({ toast: { text, kind } }),
    dismiss: () => state.setState({ toast: null }),
  };
}
