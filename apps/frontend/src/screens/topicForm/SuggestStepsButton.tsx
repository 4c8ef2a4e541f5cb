import { fitsLimit, isBlank } from '@desktide/shared/rules/text';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { SparklesIcon } from '../../components/icons';
import { FailureNotice } from '../../components/Notice';
import { useAiRequest } from '../../hooks/useAiRequest';
import { useApp, useJournal } from '../../hooks/useApp';

interface Props {
  topicName: string;
  onNameMissing(): void;
  onSuggest(steps: string[]): void;
}

export function SuggestStepsButton({ topicName, onNameMissing, onSuggest }: Props): ReactNode {
  const { t } = useTranslation();
  const { toasts } = useApp();
  const { assistant } = useJournal();
  const request = useAiRequest(async () => {
    onSuggest(await assistant.suggestSteps(topicName));
    toasts.show(t('ai.steps.added'));
  });

  function handlePress(): void {
    if (isBlank(topicName)) return onNameMissing();
    Keyboard.dismiss();
    request.run();
  }

  return (
    <>
      <Button
        look="tinted"
        icon={SparklesIcon}
        label={t('ai.steps.suggest')}
        disabled={request.isUnavailable || !fitsLimit(topicName, TEXT_LIMITS.topicName)}
        busy={request.isSending}
        onPress={handlePress}
      />
      <FailureNotice failure={request.failure} />
    </>
  );
}
