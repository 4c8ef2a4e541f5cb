import type { ReactNode } from 'react';
import { radius, space, themedStyles, useTheme } from '../theme';
import { Icon, IconTile, type Glyph } from './Icon';
import { CheckIcon } from './icons';
import { Stack } from './layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Id> {
  /** Read out as the name of the group. */
  label: string;
  options: readonly { id: Id; title: string; detail: string; icon?: Glyph }[];
  value: Id;
  onChange(id: NoInfer<Id>): void;
}

/** One of a few choices that each need a line to explain them. */
export function Options<Id extends string | number>({
  label,
  options,
  value,
  onChange,
}: Props<Id>): ReactNode {
  const { colors, cramped } = useTheme();
  const styles = useStyles();
  return (
    <Stack role="radiogroup" aria-label={label} gap="sm">
      {options.map(({ id, title, detail, icon }) => {
        const chosen = id === value;
        return (
          <Tappable
            key={id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(id)}
            style={[styles.option, chosen && styles.chosen]}
          >
            {icon && !cramped && <IconTile glyph={icon} />}
            <Stack gap="none" fill style={styles.words}>
              <Text strong color={chosen ? colors.accent : undefined}>
                {title}
              </Text>
              <Text size="small" quiet>
                {detail}
              </Text>
            </Stack>
            {/* It always takes its room, so that choosing never rewraps the words. */}
            <Icon glyph={CheckIcon} color={chosen ? colors.accent : 'transparent'} />
          </Tappable>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, gutter, wordsOnly }) => ({
  option: {
    flexDirection: wordsOnly ? 'column' : 'row',
    alignItems: wordsOnly ? 'flex-end' : 'center',
    columnGap: space.md,
    paddingVertical: 10,
    paddingHorizontal: gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  words: { alignSelf: 'stretch' },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tints.accent.ground },
}));
