import { EXPORT_PURPOSES, periodStart, type ExportChoice } from '@desktide/shared/rules/timeline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Header } from '../../components/Header';
import { BriefcaseIcon, NotebookPenIcon } from '../../components/icons';
import { Options } from '../../components/Options';
import { Screen } from '../../components/Screen';
import { useToday } from '../../hooks/useWatched';
import type { ScreenProps } from '../../navigation/routes';
import { PeriodPicker, type Period } from './PeriodPicker';

const PURPOSE_ICONS = { review: BriefcaseIcon, everything: NotebookPenIcon };

export function ExportScreen({ navigation }: ScreenProps<'Export'>): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [purpose, setPurpose] = useState<ExportChoice['purpose']>('review');
  const [picked, setPicked] = useState<Period>();
  // Until a period is picked, a review covers a year and "Everything" means everything.
  const period = picked ?? (purpose === 'review' ? { first: periodStart(today, 12), last: today } : {});
  return (
    <Screen
      header={<Header title={t('exporting.title')} />}
      footer={
        <Button
          label={t('exporting.preview')}
          onPress={() => navigation.navigate('ExportPreview', { purpose, ...period })}
        />
      }
    >
      <Section title={t('exporting.what')}>
        <Options
          label={t('exporting.what')}
          options={EXPORT_PURPOSES.map((id) => ({
            id,
            icon: PURPOSE_ICONS[id],
            title: t(`exporting.purposes.${id}.name`),
            detail: t(`exporting.purposes.${id}.detail`),
          }))}
          value={purpose}
          onChange={setPurpose}
        />
      </Section>
      <PeriodPicker value={period} onChange={setPicked} />
    </Screen>
  );
}
