import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function CrashScreen({ onBack }: { onBack(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen footer={<Button label={t('common.crashed.back')} onPress={onBack} />}>
      <EmptyState fill title={t('common.crashed.title')} text={t('common.crashed.text')} />
    </Screen>
  );
}
