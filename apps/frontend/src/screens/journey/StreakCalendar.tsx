import { addDays, monthStart, type Day } from '@desktide/shared/rules/days';
import { MOODS } from '@desktide/shared/rules/moods';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MonthGrid } from '../../components/calendar/MonthGrid';
import { Stepper } from '../../components/calendar/Stepper';
import { Loading } from '../../components/EmptyState';
import { Row, Wrap } from '../../components/layout';
import { MoodFace } from '../../components/MoodFace';
import { Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { capitalised } from '../../i18n/formats';
import { useTheme } from '../../theme';
import { CalendarDay } from './CalendarDay';
import { DayList, type MonthProps } from './DayList';

export function StreakCalendar(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const today = useToday();
  const Month = useTheme().cramped ? DayList : MoodMonth;
  const [monthsBack, setMonthsBack] = useState(0);
  const month = monthStart(today, -monthsBack);
  const days = useQuery(useJournal().insights.days(month, addDays(monthStart(month, 1), -1)));
  if (!days) return <Loading />;

  const logged = new Map(days.map((one) => [one.day, one]));
  const open = (day: Day): void => navigation.navigate(logged.has(day) ? 'Day' : 'CheckIn', { day });
  return (
    <>
      <Stepper
        value={capitalised(formats.day(month, 'monthWithYear'))}
        back={{ label: t('common.calendar.monthBefore'), onPress: () => setMonthsBack(monthsBack + 1) }}
        forward={{
          label: t('common.calendar.monthAfter'),
          disabled: monthsBack === 0,
          onPress: () => setMonthsBack(monthsBack - 1),
        }}
      />
      <Month month={month} today={today} logged={logged} onOpen={open} />
    </>
  );
}

function MoodMonth({ month, today, logged, onOpen }: MonthProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <MonthGrid
        month={month}
        renderDay={(day) => (
          <CalendarDay day={day} today={today} loggedDay={logged.get(day)} onPress={() => onOpen(day)} />
        )}
      />
      <Wrap aria-hidden style={styles.key}>
        {MOODS.map((mood) => (
          <Row key={mood} gap="xs">
            <MoodFace mood={mood} size={16} />
            <Text size="caption" quiet>
              {t(`moods.${mood}`)}
            </Text>
          </Row>
        ))}
      </Wrap>
      <Text size="small" quiet centred>
        {t('streak.hint')}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ key: { justifyContent: 'center' } });
