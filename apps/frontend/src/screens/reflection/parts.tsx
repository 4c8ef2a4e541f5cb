import { isEventType, type EventType } from '@desktide/shared/content/reflection';
import type { EntryForm } from '@desktide/shared/rules/forms';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { LightbulbIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { valueNames } from '../../i18n/entryWords';
import { useTheme } from '../../theme';

export interface StepProps {
  form: EntryForm;
  onChange(fields: Partial<EntryForm>): void;
}

/** The event type whose hints and examples guide this reflection. */
export function guideOf({ eventType }: EntryForm): EventType {
  return isEventType(eventType) ? eventType : 'other';
}

/** The user's own words from the steps before. */
export function SoFar({ title, moment, values = [] }: Partial<EntryForm>): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <Card>
      <Stack gap="xs">
        <Text strong>{title}</Text>
        {moment ? (
          <Text size="small" quiet numberOfLines={5}>
            {moment}
          </Text>
        ) : null}
        {values.length > 0 && (
          <Text size="small" strong color={colors.accent}>
            {valueNames(t, values)}
          </Text>
        )}
      </Stack>
    </Card>
  );
}

export function Example({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  return <Notice tint="neutral" icon={LightbulbIcon} text={t('reflection.example', { text })} />;
}
