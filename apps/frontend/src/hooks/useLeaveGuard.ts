import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useApp } from './useApp';

/** Asks before a form with unsaved changes closes. Call what it returns once they are saved. */
export function useLeaveGuard(changed: boolean): () => void {
  const { t } = useTranslation();
  const { dialogs } = useApp();
  const navigation = useNavigation();
  const saved = useRef(false);

  usePreventRemove(changed, async ({ data }) => {
    const leave =
      saved.current ||
      (await dialogs.confirm({
        title: t('common.leave.title'),
        message: t('common.leave.message'),
        label: t('common.leave.discard'),
        cancelLabel: t('common.leave.stay'),
      }));
    if (leave) navigation.dispatch(data.action);
  });

  return () => {
    saved.current = true;
  };
}
