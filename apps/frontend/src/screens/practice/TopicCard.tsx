import { nextStep, type Topic } from '@desktide/shared/rules/topics';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ChevronRightIcon } from '../../components/icons';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import { TopicProgress } from '../../components/topics/TopicProgress';
import { useTheme } from '../../theme';

export function TopicCard({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { wordsOnly } = useTheme();
  const next = nextStep(topic);
  return (
    <Card onPress={() => navigation.navigate('Topic', { id: topic.id })}>
      <Stack gap="xs">
        <Row gap="sm">
          <Stack fill>
            <Text strong>{topic.name}</Text>
          </Stack>
          {!wordsOnly && <Icon glyph={ChevronRightIcon} />}
        </Row>
        {next && (
          <Text size="small" quiet>
            {t('practice.next', { step: next.text })}
          </Text>
        )}
      </Stack>
      <TopicProgress steps={topic.steps} />
    </Card>
  );
}
