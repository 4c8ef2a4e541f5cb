import { AI_CONTEXT_DAYS } from '@desktide/shared/schemas/ai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { BatteryChargingIcon, BriefcaseIcon, CloudRainIcon, TrophyIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';

const STARTERS = [
  { id: 'stress', icon: CloudRainIcon, tint: 'workload' },
  { id: 'energy', icon: BatteryChargingIcon, tint: 'lift' },
  { id: 'review', icon: TrophyIcon, tint: 'self' },
  { id: 'interview', icon: BriefcaseIcon, tint: 'people' },
] as const;

interface Props {
  hasStarters: boolean;
  onAsk(question: string): void;
}

export function Welcome({ hasStarters, onAsk }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <EmptyState
        fill
        title={t('assistant.welcome.title')}
        text={t('assistant.welcome.text', { days: AI_CONTEXT_DAYS })}
      />
      {hasStarters && (
        <Section title={t('assistant.startersTitle')}>
          <RowCard>
            {STARTERS.map(({ id, icon, tint }) => {
              const question = t(`assistant.starters.${id}`);
              return (
                <ListRow key={id} icon={icon} tint={tint} title={question} onPress={() => onAsk(question)} />
              );
            })}
          </RowCard>
        </Section>
      )}
    </>
  );
}
