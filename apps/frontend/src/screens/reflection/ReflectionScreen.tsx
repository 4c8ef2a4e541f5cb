import { startedFrom } from '@desktide/shared/rules/forms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../hooks/useApp';
import { useOnce } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { ReflectionForm } from './ReflectionForm';

export function ReflectionScreen({ route }: ScreenProps<'Reflection'>): ReactNode {
  const { t } = useTranslation();
  const { entries } = useJournal();
  const { editId, aboutId } = route.params ?? {};

  // The form is drawn only once this has loaded, so an empty one is never saved over the draft.
  const start = useOnce(async () => {
    const edited = editId ? await entries.byId(editId).read() : null;
    if (edited) return { initial: edited, firstStep: 0, editing: true };
    const draft = await entries.reflectionDraft.load();
    if (draft) return { initial: draft.form, firstStep: draft.step, editing: false };
    const blank = entries.newForm('reflection');
    const checkIn = aboutId ? await entries.byId(aboutId).read() : null;
    return { initial: checkIn ? startedFrom(checkIn, blank) : blank, firstStep: 0, editing: false };
  });

  return start ? (
    <ReflectionForm {...start} />
  ) : (
    <Screen header={<Header closes title={t('reflection.title')} />} />
  );
}
