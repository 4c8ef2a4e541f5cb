import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, useTheme } from '../../theme';
import { Divider } from '../Card';
import { Icon } from '../Icon';
import { ChevronRightIcon, NotebookPenIcon } from '../icons';
import { Stack } from '../layout';
import { Tappable } from '../Tappable';
import { Text } from '../Text';

/** The last row of a card with an AI answer. Renders nothing when `entryIds` is empty. */
export function SourceEntriesLink({ entryIds }: { entryIds: string[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors, cramped } = useTheme();
  if (entryIds.length === 0) return null;
  return (
    <Stack gap="none" style={styles.container}>
      <Divider />
      <Tappable style={styles.link} onPress={() => navigation.navigate('SourceEntries', { entryIds })}>
        {!cramped && <Icon glyph={NotebookPenIcon} size={16} color={colors.accent} />}
        <Text size="small" strong color={colors.accent} style={styles.label}>
          {t('ai.sources.link', { count: entryIds.length })}
        </Text>
        <Icon glyph={ChevronRightIcon} color={colors.accent} />
      </Tappable>
    </Stack>
  );
}

const styles = StyleSheet.create({
  // The link's minimum height replaces the card's bottom padding.
  container: { marginBottom: -space.md },
  link: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
  label: { flexGrow: 1 },
});
