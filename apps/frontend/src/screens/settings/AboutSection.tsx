import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/layout';
import { LegalLinks } from '../../components/LegalLinks';
import { Text } from '../../components/Text';
import { useApp } from '../../hooks/useApp';

export function AboutSection(): ReactNode {
  const { t } = useTranslation();
  const { appVersion } = useApp().services.build;
  return (
    <Stack gap="none">
      <LegalLinks />
      <Text size="caption" quiet centred>
        {t('settings.version', { version: appVersion })}
      </Text>
    </Stack>
  );
}
