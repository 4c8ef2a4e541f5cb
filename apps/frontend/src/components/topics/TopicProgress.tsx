import { ticksOf, type Step } from '@desktide/shared/rules/topics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../layout';
import { Progress } from '../Progress';
import { Text } from '../Text';

export function TopicProgress({ steps }: { steps: Step[] }): ReactNode {
  const { t } = useTranslation();
  const counts = { done: ticksOf(steps).length, total: steps.length };
  if (counts.total === 0) {
    return (
      <Text size="small" quiet>
        {t('practice.noSteps')}
      </Text>
    );
  }
  return (
    <Row folds gap="sm">
      <Stack fill>
        <Progress label={t('practice.progressLabel')} {...counts} />
      </Stack>
      <Text size="caption" quiet>
        {t('practice.progress', counts)}
      </Text>
    </Row>
  );
}
