import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { JournalContext, useApp, useJournal } from '../hooks/useApp';
import { useQuery } from '../hooks/useQuery';
import { OpenFailedScreen } from '../screens/launch/OpenFailedScreen';
import { OnboardingScreen } from '../screens/onboarding/OnboardingScreen';
import { useTheme } from '../theme';
import { JournalStack } from './JournalStack';
import { SignInStack } from './SignInStack';

/** Chooses what to show from the state of the session. */
export function Root(): ReactNode {
  const session = useStore(useApp().session.state);
  const { dark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const stock = dark ? DarkTheme : DefaultTheme;
    return { ...stock, colors: { ...stock.colors, background: colors.background } };
  }, [dark, colors]);

  if (session.status === 'failed') return <OpenFailedScreen reason={session.reason} />;
  if (session.status === 'starting') return null;
  return (
    <NavigationContainer key={session.status} theme={navigationTheme} documentTitle={{ enabled: false }}>
      {session.status === 'signedOut' ? (
        <SignInStack reason={session.reason} />
      ) : (
        <JournalContext value={session.journal}>
          {session.journal.account.isNew ? <OnboardingFirst /> : <JournalStack />}
        </JournalContext>
      )}
    </NavigationContainer>
  );
}

function OnboardingFirst(): ReactNode {
  const preferences = useQuery(useJournal().preferences.all);
  if (!preferences) return null;
  return preferences.onboarded ? <JournalStack /> : <OnboardingScreen />;
}
