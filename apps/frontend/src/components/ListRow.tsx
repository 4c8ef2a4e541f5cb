import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from '../theme';
import type { TintName } from '../theme/colors';
import { Icon, IconTile, type Glyph } from './Icon';
import { ChevronRightIcon } from './icons';
import { Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props {
  title: string;
  detail?: string;
  icon?: Glyph;
  tint?: TintName;
  /** In place of the icon's tile. */
  leading?: ReactNode;
  /** In place of the chevron. It may be a control only if the row itself is not one. */
  trailing?: ReactNode;
  onPress?(): void;
  /** Shown under the words. */
  children?: ReactNode;
}

/** A row of a `RowCard`. With large text its two ends move above the words, which get the whole width. */
export function ListRow({
  title,
  detail,
  icon,
  tint,
  leading,
  trailing,
  onPress,
  children,
}: Props): ReactNode {
  const { colors, cramped, wordsOnly } = useTheme();
  const start = leading ?? (icon && <IconTile glyph={icon} tint={tint} />);
  // Without `start` the chevron stays beside the text, which needs the full width at the largest sizes.
  const hasChevron = Boolean(onPress) && (Boolean(start) || !wordsOnly);
  const end = trailing ?? (hasChevron && <Icon glyph={ChevronRightIcon} />);
  const endsAbove = cramped && Boolean(start);
  const content = (
    <>
      {endsAbove ? (
        <View style={styles.ends}>
          {start}
          {end}
        </View>
      ) : (
        start
      )}
      <Stack gap="none" fill>
        <Text strong color={tint === 'danger' ? colors.danger : undefined}>
          {title}
        </Text>
        {detail ? (
          <Text size="small" quiet>
            {detail}
          </Text>
        ) : null}
        {children}
      </Stack>
      {!endsAbove && end}
    </>
  );
  const style = endsAbove ? styles.column : styles.row;
  return onPress ? (
    <Tappable onPress={onPress} style={style}>
      {content}
    </Tappable>
  ) : (
    <View style={style}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.md, paddingVertical: space.md },
  column: { gap: space.sm, paddingVertical: space.md },
  ends: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: space.md },
});
