import { AI_CONTEXT_DAYS } from '@desktide/shared/schemas/ai';
import { useTranslation } from 'react-i18next';
import { useApp, useJournal } from './useApp';

const DATA_KINDS = ['entries', 'steps', 'documents'] as const;

/** The returned function shows the consent sheet unless the user has agreed before, and resolves with the answer. */
export function useAiConsent(): () => Promise<boolean> {
  const { t } = useTranslation();
  const { dialogs } = useApp();
  const { aiAccess } = useJournal();
  return async () => {
    if (await aiAccess.hasConsent()) return true;
    const answer = await dialogs.ask({
      title: t('ai.consent.title'),
      message: t('ai.consent.message'),
      items: DATA_KINDS.map((kind) => ({
        title: t(`ai.consent.${kind}.title`),
        detail: t(`ai.consent.${kind}.detail`, { days: AI_CONTEXT_DAYS }),
      })),
      answers: [{ id: 'agree', label: t('ai.consent.agree') }],
      cancelLabel: t('ai.consent.decline'),
    });
    if (answer === null) return false;
    await aiAccess.setConsent(true);
    return true;
  };
}
