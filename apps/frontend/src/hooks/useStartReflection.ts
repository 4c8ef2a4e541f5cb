import { isBlank } from '@desktide/shared/rules/text';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';
import { useApp, useJournal } from './useApp';

/** Opens a reflection, after asking what to do with the draft if there is one. */
export function useStartReflection(aboutId?: string): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs } = useApp();
  const { reflectionDraft } = useJournal().entries;

  const start = useAction(
    async () => {
      const draft = await reflectionDraft.load();
      if (draft) {
        const title = draft.form.title ?? '';
        const answer = await dialogs.ask({
          title: t('reflection.resume.title'),
          message: t(isBlank(title) ? 'reflection.resume.untitled' : 'reflection.resume.titled', {
            title: title.trim(),
            step: draft.step + 1,
          }),
          answers: [
            { id: 'resume', label: t('reflection.resume.resume') },
            { id: 'discard', label: t('reflection.resume.discard'), look: 'danger' },
          ],
        });
        if (answer === null) return;
        if (answer === 'discard') await reflectionDraft.keep(null);
      }
      navigation.navigate('Reflection', { aboutId });
    },
    { toast: true },
  );
  return start.run;
}
