import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAction } from './useAction';
import { useApp } from './useApp';

/** Asks, deletes what the screen shows, and goes back. */
export function useDelete(
  question: { title: string; message: string },
  remove: () => Promise<void>,
): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { dialogs, toasts } = useApp();
  const action = useAction(
    async () => {
      if (!(await dialogs.confirm({ ...question, label: t('common.delete') }))) return;
      await remove();
      toasts.show(t('common.deleted'));
      if (navigation.isFocused()) navigation.goBack();
    },
    { toast: true },
  );
  return action.run;
}
