import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/layout';
import { Progress } from '../../components/Progress';
import { Heading, Text } from '../../components/Text';

const STEP_COUNT = 2;

export function StepHeading({ stepNumber, title }: { stepNumber: number; title: string }): ReactNode {
  const { t } = useTranslation();
  const label = t('reflection.step', { step: stepNumber, total: STEP_COUNT });
  return (
    <Stack gap="sm">
      <Progress stepped label={label} done={stepNumber} total={STEP_COUNT} />
      <Text size="small" quiet>
        {label}
      </Text>
      <Heading>{title}</Heading>
    </Stack>
  );
}
