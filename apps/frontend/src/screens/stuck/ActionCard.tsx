import { oneLine } from '@desktide/shared/rules/text';
import type { Action } from '@desktide/shared/schemas/ai';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SproutIcon } from '../../components/icons';
import { Row, Stack } from '../../components/layout';
import { Heading, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { radius, themedStyles, useTheme } from '../../theme';

/** A suggested action. Its button creates a topic, or opens the active topic of the same name. */
export function ActionCard({ action: { name, reason, steps } }: { action: Action }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { topics } = useJournal();
  const existingTopic = useQuery(topics.all)?.find(
    (topic) => topic.status === 'active' && topic.name === oneLine(name),
  );
  const openTopic = useAction(
    async () => {
      const id = existingTopic?.id ?? (await topics.create({ name, steps, source: 'ai' }));
      navigation.navigate('Topic', { id });
    },
    { toast: true },
  );
  return (
    <Card>
      <Stack gap="none">
        <Heading size="body">{name}</Heading>
        <Text size="small" quiet>
          {reason}
        </Text>
      </Stack>
      {steps.map((step, index) => (
        <Row key={index} folds top gap="sm">
          <View style={styles.stepNumber}>
            <Text size="caption" strong color={colors.tints.lift.ink}>
              {index + 1}
            </Text>
          </View>
          <Text size="small">{step}</Text>
        </Row>
      ))}
      <Button
        look="tinted"
        icon={SproutIcon}
        label={t(existingTopic ? 'practice.resume' : 'practice.start')}
        busy={openTopic.busy}
        onPress={openTopic.run}
      />
    </Card>
  );
}

const useStyles = themedStyles(({ colors, scale }) => ({
  stepNumber: {
    width: 22 * scale,
    minHeight: 22 * scale,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.tints.lift.ground,
  },
}));
