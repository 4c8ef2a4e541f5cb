import type { LoggedDay } from '@desktide/shared/rules/calendar';
import { daysOfMonth, type Day } from '@desktide/shared/rules/days';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { usePictureScale } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { MoodFace } from '../../components/MoodFace';
import { useDayName } from '../../hooks/useFormats';
import { dotted } from '../../i18n/entryWords';

export interface MonthProps {
  month: Day;
  today: Day;
  logged: Map<Day, LoggedDay>;
  onOpen(day: Day): void;
}

export function daySummary(t: TFunction, logged: LoggedDay | undefined): string {
  if (!logged) return t('streak.notLogged');
  return dotted(logged.mood && t(`moods.${logged.mood}`), t('common.entries', { count: logged.entries }));
}

/** The calendar as text, latest day first, for when the text is too large for seven columns. */
export function DayList({ month, today, logged, onOpen }: MonthProps): ReactNode {
  const { t } = useTranslation();
  const dayName = useDayName();
  const size = Math.round(30 * usePictureScale());
  return (
    <RowCard>
      {daysOfMonth(month)
        .filter((day) => day <= today || logged.has(day))
        .reverse()
        .map((day) => {
          const written = logged.get(day);
          return (
            <ListRow
              key={day}
              leading={written?.mood && <MoodFace mood={written.mood} size={size} />}
              title={dayName(day)}
              detail={daySummary(t, written)}
              onPress={() => onOpen(day)}
            />
          );
        })}
    </RowCard>
  );
}
