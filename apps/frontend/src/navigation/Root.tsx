import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { JournalContext, useApp } from '../hooks/useApp';
import { OpenFailedScreen } from '../screens/launch/OpenFailedScreen';
import { useTheme } from '../theme';
import { JournalStack } from './JournalStack';

/** Chooses what to show from the state of the session. */
export function Root(): ReactNode {
  const session = useStore(useApp().session.state);
  const { dark, colors } = useTheme();
  const navigationTheme = useMemo(() => {
    const stock = dark ? DarkTheme : DefaultTheme;
    return { ...stock, colors: { ...stock.colors, background: colors.background } };
  }, [dark, colors]);

  if (session.status === 'failed') return <OpenFailedScreen reason={session.reason} />;
  if (session.status !== 'open') return null;
  return (
    <JournalContext value={session.journal}>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        <JournalStack />
      </NavigationContainer>
    </JournalContext>
  );
}
