import type { Language } from '@desktide/shared/content/languages';
import { daysBetween, type Day } from '@desktide/shared/rules/days';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { formatsFor, type Formats } from '../i18n/formats';
import { useApp } from './useApp';
import { useToday } from './useWatched';

export function useLanguage(): Language {
  return useStore(useApp().appearance.state, (state) => state.language);
}

export function useFormats(): Formats {
  return formatsFor(useLanguage());
}

/** Names a day as a person would: "Today", "Yesterday", or its date, with the year unless it is this one. */
export function useDayName(): (day: Day, length?: 'short' | 'long') => string {
  const { t } = useTranslation();
  const formats = useFormats();
  const today = useToday();
  return (day, length = 'short') => {
    if (day === today) return t('common.today');
    if (daysBetween(day, today) === 1) return t('common.yesterday');
    return formats.day(day, day.slice(0, 4) === today.slice(0, 4) ? length : `${length}WithYear`);
  };
}

/** `useDayName` for use inside a sentence, where "today" and "yesterday" are lower case. */
export function useInlineDayName(): (day: Day) => string {
  const getDayName = useDayName();
  const today = useToday();
  return (day) => {
    const isRelativeName = day === today || daysBetween(day, today) === 1;
    return isRelativeName ? getDayName(day).toLowerCase() : getDayName(day);
  };
}
