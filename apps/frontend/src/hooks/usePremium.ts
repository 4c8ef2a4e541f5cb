import { useNavigation } from '@react-navigation/native';
import { useSyncExternalStore } from 'react';
import { useStore } from 'zustand';
import { isPlanActive, type Plan } from '../stores/premium';
import { useAction } from './useAction';
import { useApp, useJournal } from './useApp';

export function usePlan(): Plan {
  return useStore(useJournal().premium.plan);
}

/** For rendering. Gate an action with `useRequirePremium`, which checks the expiry at the time of the tap. */
export function useIsPremium(): boolean {
  const { clock, services } = useApp();
  const plan = usePlan();
  // The clock notifies every minute and on each return to the foreground.
  return useSyncExternalStore(clock.today.subscribe, () => isPlanActive(plan, services.now()));
}

/** The returned function opens the Paywall and resolves, once it has closed, with whether Premium is active. */
export function useOpenPaywall(): () => Promise<boolean> {
  const navigation = useNavigation();
  const { premium } = useJournal();
  return () =>
    new Promise((resolve) => {
      // A 402 can arrive after the user has left the calling screen.
      if (!navigation.isFocused()) return resolve(false);
      const unsubscribe = navigation.addListener('focus', () => {
        unsubscribe();
        resolve(premium.isActive());
      });
      navigation.navigate('Paywall');
    });
}

/** The returned function runs `action` at once for a Premium user, and otherwise after a purchase on the Paywall. */
export function useRequirePremium(): (action: () => void) => void {
  const { premium } = useJournal();
  const openPaywall = useOpenPaywall();
  return useAction(
    async (action: () => void) => {
      if ((await premium.isActive()) || (await openPaywall())) action();
    },
    { toast: true },
  ).run;
}
