import { USUAL_REMINDER_TIME } from '@desktide/shared/rules/reminders';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RowCard, Section } from '../../components/Card';
import { BellOffIcon, BellRingIcon, ClockIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { TimeSheet } from '../../components/TimeSheet';
import { Toggle } from '../../components/Toggle';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';

export function ReminderSection(): ReactNode {
  const { t } = useTranslation();
  const { notifier } = useApp().services;
  const { preferences, reminders } = useJournal();
  const time = useQuery(preferences.all)?.reminderTime ?? null;
  const permission = useStore(reminders.permission);
  const [picking, setPicking] = useState(false);
  const setTime = useAction(reminders.setTime, { toast: true });
  const allow = useAction(reminders.allow, { toast: true });
  const on = time !== null;
  return (
    <Section title={t('reminder.section')}>
      <RowCard>
        <ListRow
          icon={BellRingIcon}
          title={t('reminder.title')}
          detail={t(notifier ? 'reminder.skips' : 'reminder.onThePhone')}
          trailing={
            <Toggle
              label={t('reminder.title')}
              on={on}
              onChange={(wanted) => setTime.run(wanted ? USUAL_REMINDER_TIME : null)}
            />
          }
        />
        {on && permission !== null && permission !== 'granted' && (
          <ListRow
            icon={BellOffIcon}
            tint="workload"
            title={t(`reminder.allow.${permission}`)}
            detail={t('reminder.blocked')}
            onPress={allow.run}
          />
        )}
        {on && (
          <ListRow
            icon={ClockIcon}
            title={t('reminder.time')}
            detail={time}
            onPress={() => setPicking(true)}
          />
        )}
      </RowCard>
      {on && picking && (
        <TimeSheet
          label={t('reminder.title')}
          value={time}
          onChange={setTime.run}
          onClose={() => setPicking(false)}
        />
      )}
    </Section>
  );
}
