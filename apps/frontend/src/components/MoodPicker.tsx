import { MOODS, type Mood } from '@desktide/shared/rules/moods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, space, themedStyles, useTheme } from '../theme';
import { Icon } from './Icon';
import { CheckIcon } from './icons';
import { MoodFace } from './MoodFace';
import { Tappable } from './Tappable';
import { Text } from './Text';

/** Below this much room the five labels no longer fit side by side. */
const ROOM_FOR_ROW = 290;

interface Props {
  label: string;
  /** Left out where a tap acts at once, and nothing stays chosen. */
  value?: number | null;
  onPick(mood: Mood): void;
}

export function MoodPicker({ label, value, onPick }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, room } = useTheme();
  const styles = useStyles();
  const inRow = room >= ROOM_FOR_ROW;
  const choosing = value !== undefined;
  return (
    <View
      role={choosing ? 'radiogroup' : 'group'}
      aria-label={label}
      style={[inRow ? styles.row : styles.column, choosing ? inRow && styles.card : styles.bare]}
    >
      {MOODS.map((mood) => {
        const chosen = mood === value;
        return (
          <Tappable
            key={mood}
            role={choosing ? 'radio' : 'button'}
            aria-checked={choosing ? chosen : undefined}
            onPress={() => onPick(mood)}
            style={[styles.mood, inRow ? styles.tile : styles.line, chosen && styles.chosen]}
          >
            <MoodFace mood={mood} size={44} />
            <Text
              size={inRow ? 'caption' : 'body'}
              strong={chosen}
              quiet={inRow}
              centred={inRow}
              color={chosen ? colors.accent : undefined}
            >
              {t(`moods.${mood}`)}
            </Text>
            {chosen && (
              <View style={inRow ? styles.badge : styles.tick}>
                <Icon
                  glyph={CheckIcon}
                  size={inRow ? 12 : 18}
                  color={inRow ? colors.onAccent : colors.accent}
                />
              </View>
            )}
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, gutter, wordsOnly }) => ({
  row: { flexDirection: 'row' },
  column: { gap: space.sm },
  card: { padding: 6, borderRadius: radius.card, backgroundColor: colors.card },
  bare: { gap: 0, marginHorizontal: -Math.min(gutter, space.md), marginVertical: -6 },
  mood: {
    alignItems: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  tile: { flexGrow: 1, flexShrink: 1, minWidth: 54, gap: space.xs, paddingVertical: 6 },
  line: {
    flexDirection: 'row',
    flexWrap: wordsOnly ? 'wrap' : 'nowrap',
    columnGap: space.md,
    paddingVertical: space.sm,
    paddingHorizontal: gutter,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tints.accent.ground },
  tick: { marginLeft: 'auto' },
  badge: {
    position: 'absolute',
    top: 3,
    right: 3,
    padding: 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
