import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../hooks/useApp';
import { useOnce } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { CheckInForm } from './CheckInForm';

export function CheckInScreen({ route }: ScreenProps<'CheckIn'>): ReactNode {
  const { t } = useTranslation();
  const { entries } = useJournal();
  const { editId, day, mood = null } = route.params ?? {};

  const start = useOnce(async () => {
    const edited = editId ? await entries.byId(editId).read() : null;
    if (edited) return { initial: edited, editing: true };
    const blank = entries.newForm('checkin', day);
    // An interrupted check-in brings back its note alone: its mood and date belong to another moment.
    const note = (await entries.noteDraft.load())?.note ?? null;
    return { initial: { ...blank, mood, note }, editing: false };
  });

  return start ? (
    <CheckInForm {...start} />
  ) : (
    <Screen header={<Header closes title={t('checkIn.title')} />} />
  );
}
