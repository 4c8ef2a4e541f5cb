import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../hooks/useApp';
import { useOnce } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { TopicEditor } from './TopicEditor';

export function TopicFormScreen({ route }: ScreenProps<'TopicForm'>): ReactNode {
  const { t } = useTranslation();
  const { topics } = useJournal();
  const { editId, readyMade } = route.params ?? {};

  const start = useOnce(async () => {
    const original = editId ? await topics.byId(editId).read() : null;
    const blank = topics.newForm();
    if (!original) return { original, initial: readyMade ? topics.fill(blank, readyMade) : blank };
    return { original, initial: original.steps.length > 0 ? original : { ...original, steps: blank.steps } };
  });

  const header = <Header closes title={t(editId ? 'practice.form.editTitle' : 'practice.newTopic')} />;
  return start ? <TopicEditor header={header} {...start} /> : <Screen header={header} />;
}
