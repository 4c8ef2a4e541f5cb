import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { LanguageSection } from './LanguageSection';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <LanguageSection />
      <ThemeSection />
    </Screen>
  );
}
