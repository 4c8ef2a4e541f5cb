import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { HorizonHeading } from '../../components/HorizonHeading';
import {
  ChartSplineIcon,
  ClockIcon,
  LockIcon,
  NotebookPenIcon,
  RouteIcon,
  ServerIcon,
  TrashIcon,
} from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { TimeSheet } from '../../components/TimeSheet';
import { ClockDrawing, NotebookDrawing, WeekDrawing } from './drawings';

const POINT_ICONS = {
  log: NotebookPenIcon,
  see: ChartSplineIcon,
  tell: RouteIcon,
  yours: LockIcon,
  stored: ServerIcon,
  erase: TrashIcon,
};

function Points({ points }: { points: (keyof typeof POINT_ICONS)[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <RowCard>
      {points.map((point) => (
        <ListRow
          key={point}
          icon={POINT_ICONS[point]}
          title={t(`onboarding.points.${point}.title`)}
          detail={t(`onboarding.points.${point}.text`)}
        />
      ))}
    </RowCard>
  );
}

export function PurposeCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <WeekDrawing>
        <HorizonHeading title={t('onboarding.purpose')} subtitle={t('onboarding.purposeText')} />
      </WeekDrawing>
      <Points points={['log', 'see', 'tell']} />
    </>
  );
}

export function PrivacyCard(): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <NotebookDrawing>
        <HorizonHeading title={t('onboarding.privacy')} subtitle={t('onboarding.privacyText')} />
      </NotebookDrawing>
      <Points points={['yours', 'stored', 'erase']} />
    </>
  );
}

export function ReminderCard({ time, onChange }: { time: string; onChange(time: string): void }): ReactNode {
  const { t } = useTranslation();
  const [picking, setPicking] = useState(false);
  return (
    <>
      <ClockDrawing time={time}>
        <HorizonHeading title={t('onboarding.reminder.title')} subtitle={t('onboarding.reminder.text')} />
      </ClockDrawing>
      <RowCard>
        <ListRow
          icon={ClockIcon}
          title={time}
          detail={t('onboarding.reminder.change')}
          onPress={() => setPicking(true)}
        />
      </RowCard>
      {picking && (
        <TimeSheet
          label={t('onboarding.reminder.time')}
          value={time}
          onChange={onChange}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
