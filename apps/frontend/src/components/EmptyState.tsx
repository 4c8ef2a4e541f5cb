import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { space, useTheme } from '../theme';
import { Stack } from './layout';
import { Seascape } from './Seascape';
import { Text } from './Text';

interface Props {
  title: string;
  text?: string;
  /** Sits in the middle of the room that the screen has left. */
  fill?: boolean;
  /** The button that fills it. */
  children?: ReactNode;
}

export function EmptyState({ title, text, fill, children }: Props): ReactNode {
  return (
    <Stack style={[styles.empty, fill && styles.fill]}>
      <Seascape />
      <Stack gap="xs" style={styles.words}>
        <Text strong centred>
          {title}
        </Text>
        {text ? (
          <Text size="small" quiet centred>
            {text}
          </Text>
        ) : null}
      </Stack>
      {children ? <Stack style={styles.action}>{children}</Stack> : null}
    </Stack>
  );
}

export function Loading(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      accessible
      accessibilityLabel={t('common.loading')}
      color={colors.accent}
      style={styles.empty}
    />
  );
}

const styles = StyleSheet.create({
  empty: { alignItems: 'center', paddingVertical: space.lg },
  fill: { flexGrow: 1, justifyContent: 'center' },
  action: { minWidth: 200, maxWidth: '100%', marginTop: space.xs },
  words: { alignSelf: 'stretch' },
});
