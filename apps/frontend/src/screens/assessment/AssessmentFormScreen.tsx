import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../hooks/useApp';
import { useOnce } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { Questions } from './Questions';

export function AssessmentFormScreen({ route }: ScreenProps<'AssessmentForm'>): ReactNode {
  const { t } = useTranslation();
  const { assessments } = useJournal();
  const editId = route.params?.editId;

  const start = useOnce(async () => {
    const original = editId ? (await assessments.byId(editId).read())?.attempt : undefined;
    const initial = original
      ? { id: original.id, answers: original.answers, question: 0 }
      : ((await assessments.draft.load()) ?? assessments.newSheet());
    return { original, initial };
  });

  const header = <Header closes title={t('assessment.title')} />;
  return start ? <Questions header={header} {...start} /> : <Screen header={header} />;
}
