import type { STATEMENTS } from '@desktide/shared/content/assessment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/Icon';
import { Heading, Text } from '../../components/Text';
import { useTheme } from '../../theme';
import { DIMENSION_LOOKS } from './looks';

export function StatementCard({ statement }: { statement: (typeof STATEMENTS)[number] }): ReactNode {
  const { dimension, key } = statement;
  const { t } = useTranslation();
  const { cramped } = useTheme();
  return (
    <Card style={styles.card}>
      {!cramped && <IconTile {...DIMENSION_LOOKS[dimension]} size={44} />}
      <Heading centred>{t(`assessment.dimensions.${dimension}.${key}`)}</Heading>
      <Text size="small" quiet centred>
        {t('assessment.prompt')}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' } });
