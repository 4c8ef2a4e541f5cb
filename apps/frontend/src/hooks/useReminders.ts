import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from './useApp';
import { useLanguage } from './useFormats';

/** Keeps the reminders scheduled in the user's language, and opens a check-in when one is tapped. */
export function useReminders(): void {
  const { i18n } = useTranslation();
  const navigation = useNavigation();
  const { reminders } = useJournal();
  const language = useLanguage();
  useEffect(() => {
    const t = i18n.getFixedT(language);
    return reminders.keep(
      { language, channel: t('reminder.title'), title: t('today.question'), body: t('reminder.body') },
      (day) => navigation.navigate('CheckIn', { day }),
    );
  }, [reminders, navigation, i18n, language]);
}
