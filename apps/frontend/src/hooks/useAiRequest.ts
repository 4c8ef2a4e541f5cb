import { useState } from 'react';
import { Failure, failureCode } from '../platform/failure';
import { useAction, type Action } from './useAction';
import { useAiConsent } from './useAiConsent';
import { useApp, useJournal } from './useApp';
import { useOpenPaywall } from './usePremium';

export interface AiRequest<Args extends unknown[]> extends Action<Args> {
  /** True while syncing or waiting for the server. `busy` also covers the Paywall and the consent sheet. */
  isSending: boolean;
  /** True after the server reported that it has no AI model, which a retry cannot change. */
  isUnavailable: boolean;
}

/**
 * `useAction` for a `request` that calls an AI route. It first checks Premium, the network and consent, and
 * syncs. If the user declines the Paywall or the consent sheet, `request` is not called and `failure` stays
 * null. Clear the user's input only inside `request`, after the call, so that `run` can serve as the retry.
 */
export function useAiRequest<Args extends unknown[] = []>(
  request: (...args: Args) => Promise<unknown>,
): AiRequest<Args> {
  const { online } = useApp().services;
  const { premium, aiAccess } = useJournal();
  const openPaywall = useOpenPaywall();
  const requestConsent = useAiConsent();
  const [isSending, setIsSending] = useState(false);

  async function sendRequest(args: Args): Promise<void> {
    setIsSending(true);
    try {
      await aiAccess.syncContext();
      await request(...args);
    } finally {
      setIsSending(false);
    }
  }

  const action = useAction(async (...args: Args) => {
    if (!online.get()) throw new Failure('offline');
    if (!(await premium.isActive()) && !(await openPaywall())) return;
    if (!(await requestConsent())) return;
    try {
      await sendRequest(args);
    } catch (error) {
      if (failureCode(error) !== 'premium_required') throw error;
      // The cached plan is stale, for example after a refund. The Paywall opens even if the refresh fails.
      await premium.refreshPlan().catch(() => {});
      if (await openPaywall()) await sendRequest(args);
    }
  });

  return { ...action, isSending, isUnavailable: action.failure === 'ai_unavailable' };
}
