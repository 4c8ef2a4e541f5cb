import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { FailureCode } from '../../platform/failure';

export function OpenFailedScreen({ reason }: { reason: FailureCode }): ReactNode {
  const { t } = useTranslation();
  const retry = useAction(useApp().session.start);
  const known = reason === 'journal_in_use' || reason === 'journal_too_new';
  return (
    <Screen footer={<Button label={t('common.retry')} busy={retry.busy} onPress={retry.run} />}>
      <EmptyState
        fill
        title={t('common.openFailed.title')}
        text={known ? t(`failure.${reason}`) : t('common.openFailed.text')}
      />
    </Screen>
  );
}
