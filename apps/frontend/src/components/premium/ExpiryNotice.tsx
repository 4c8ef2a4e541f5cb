import { dayOf } from '@desktide/shared/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../hooks/useFormats';
import { useIsPremium, usePlan } from '../../hooks/usePremium';
import { HourglassIcon } from '../icons';
import { Notice } from '../Notice';

/** Renders only for an account whose Premium has expired. */
export function ExpiryNotice(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const isPremium = useIsPremium();
  const { premiumUntil } = usePlan();
  if (isPremium || premiumUntil === null) return null;
  const date = formats.day(dayOf(premiumUntil), 'date');
  return <Notice icon={HourglassIcon} text={t('premium.ended', { date })} />;
}
