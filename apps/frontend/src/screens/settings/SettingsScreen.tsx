import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { ExportSection } from './ExportSection';
import { LanguageSection } from './LanguageSection';
import { LeavingSection } from './LeavingSection';
import { PlanSection } from './PlanSection';
import { ReminderSection } from './ReminderSection';
import { ThemeSection } from './ThemeSection';

export function SettingsScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen header={<Header title={t('settings.title')} />}>
      <AccountSection />
      <PlanSection />
      <LanguageSection />
      <ThemeSection />
      <ReminderSection />
      <ExportSection />
      <LeavingSection />
      <AboutSection />
    </Screen>
  );
}
