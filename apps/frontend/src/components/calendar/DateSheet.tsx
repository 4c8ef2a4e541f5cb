import { daysOfMonth, monthStart, type Day } from '@desktide/shared/rules/days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayName, useFormats } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useWatched';
import { capitalised } from '../../i18n/formats';
import { useTheme } from '../../theme';
import { Button } from '../Button';
import { Chip } from '../Chip';
import { Stack } from '../layout';
import { Sheet } from '../Sheet';
import { DayButton } from './DayButton';
import { MonthGrid } from './MonthGrid';
import { Stepper, type Step } from './Stepper';

export interface DateChoice {
  /** What the date is for. */
  label: string;
  value: Day;
  onChange(day: Day): void;
  /** Adds buttons that move a year at a time. */
  years?: boolean;
}

/** Picks today or an earlier day. */
export function DateSheet({
  label,
  value,
  onChange,
  years,
  onClose,
}: DateChoice & { onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { colors, cramped } = useTheme();
  const formats = useFormats();
  const dayName = useDayName();
  const today = useToday();
  const [month, setMonth] = useState(monthStart(value));
  const lastMonth = monthStart(today);

  function step(name: string, months: number): Step {
    const target = monthStart(month, months);
    return {
      label: name,
      disabled: months > 0 && month >= lastMonth,
      onPress: () => setMonth(target < lastMonth ? target : lastMonth),
    };
  }

  function pick(day: Day): void {
    onChange(day);
    onClose();
  }

  return (
    <Sheet title={label} onClose={onClose}>
      {years && (
        <Stepper
          value={month.slice(0, 4)}
          back={step(t('common.calendar.yearBefore'), -12)}
          forward={step(t('common.calendar.yearAfter'), 12)}
        />
      )}
      <Stepper
        value={capitalised(formats.day(month, years ? 'month' : 'monthWithYear'))}
        back={step(t('common.calendar.monthBefore'), -1)}
        forward={step(t('common.calendar.monthAfter'), 1)}
      />
      {cramped ? (
        <Stack role="radiogroup" aria-label={label} gap="sm">
          {daysOfMonth(month)
            .filter((day) => day <= today)
            .reverse()
            .map((day) => (
              <Chip key={day} label={dayName(day, 'long')} chosen={day === value} onPress={() => pick(day)} />
            ))}
        </Stack>
      ) : (
        <MonthGrid
          month={month}
          steady
          renderDay={(day) => (
            <DayButton
              day={day}
              role="radio"
              aria-label={formats.day(day, 'longWithYear')}
              aria-checked={day === value}
              disabled={day > today}
              ringed={day === today}
              tint={day === value ? { ink: colors.onAccent, ground: colors.accent } : undefined}
              onPress={() => pick(day)}
            />
          )}
        />
      )}
      <Button look="tinted" label={t('common.cancel')} onPress={onClose} />
    </Sheet>
  );
}
