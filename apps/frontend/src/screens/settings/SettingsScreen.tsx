import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { LanguageSection } from './LanguageSection';
import { LeavingSection } from './LeavingSection';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <AccountSection />
      <LanguageSection />
      <ThemeSection />
      <LeavingSection />
      <AboutSection />
    </Screen>
  );
}
