import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { failureCode, type FailureCode } from '../platform/failure';
import { useApp } from './useApp';

export interface Action<Args extends unknown[]> {
  run(...args: Args): void;
  busy: boolean;
  /** Why the last run failed. */
  failure: FailureCode | null;
}

interface Options {
  /** Stays locked after it succeeds, for a form that is closing. */
  once?: boolean;
  /** Tells of a failure in a toast, where there is no form to show it on. */
  toast?: boolean;
  /** Disables the lock, for an idempotent write whose next call may carry different arguments. */
  concurrent?: boolean;
}

/** Work that a tap starts. Further taps do nothing while it runs. */
export function useAction<Args extends unknown[] = []>(
  work: (...args: Args) => Promise<unknown>,
  { once = false, toast = false, concurrent = false }: Options = {},
): Action<Args> {
  const { t } = useTranslation();
  const { toasts } = useApp();
  // A second tap can arrive before the button is drawn again, so the lock cannot be state.
  const locked = useRef(false);
  const [state, setState] = useState<Omit<Action<Args>, 'run'>>({ busy: false, failure: null });

  async function run(...args: Args): Promise<void> {
    if (locked.current && !concurrent) return;
    locked.current = true;
    setState({ busy: true, failure: null });
    let failure: FailureCode | null = null;
    try {
      await work(...args);
      if (once) return;
    } catch (error) {
      failure = failureCode(error);
      if (toast) toasts.show(t(`failure.${failure}`), 'problem');
    }
    locked.current = false;
    setState({ busy: false, failure });
  }

  return { ...state, run };
}
