import { dayOf, type Day } from '@desktide/shared/rules/days';
import { useTranslation } from 'react-i18next';
import { useApp } from './useApp';
import { useFormats } from './useFormats';

/** Confirms a committed save with a toast and a tick. Given a day other than today, the toast names it. */
export function useSaved(): (day?: Day) => void {
  const { t } = useTranslation();
  const { toasts, services } = useApp();
  const formats = useFormats();
  return (day) => {
    const dated = day !== undefined && day !== dayOf(services.now());
    toasts.show(dated ? t('common.savedFor', { date: formats.day(day, 'short') }) : t('common.saved'));
    services.tick();
  };
}
