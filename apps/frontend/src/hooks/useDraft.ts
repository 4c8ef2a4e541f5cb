import { useEffect, useEffectEvent, useRef, useState } from 'react';
import type { Draft } from '../stores/draft';
import { useApp } from './useApp';

export type DraftState = 'none' | 'saved' | 'failed';

/** Keeps a form's draft and reports how that went. A write that failed is tried again on leaving the app. */
export function useDraft<T extends { id: string }>(
  draft: Draft<T>,
): { state: DraftState; keep(value: T | null): void } {
  const { inForeground } = useApp().services;
  const [state, setState] = useState<DraftState>('none');
  const latest = useRef<T | null>(null);

  function keep(value: T | null): void {
    latest.current = value;
    draft.keep(value).then(
      () => setState(value ? 'saved' : 'none'),
      () => setState(value ? 'failed' : 'none'),
    );
  }

  const retry = useEffectEvent(() => state === 'failed' && keep(latest.current));
  useEffect(() => inForeground.subscribe(() => retry()), [inForeground]);

  return { state, keep };
}
