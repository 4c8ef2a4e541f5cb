import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface Props<Id> {
  /** Read out as the name of the group. */
  label: string;
  options: readonly { id: Id; label: string }[];
  value: Id;
  onChange(id: NoInfer<Id>): void;
  /** Sizes the control by its labels. Required in a row, where Yoga would give growing segments all the width. */
  isInline?: boolean;
}

/** One of a few views. The segments flow on to further lines when they no longer fit on one. */
export function Segments<Id extends string | number>({
  label,
  options,
  value,
  onChange,
  isInline,
}: Props<Id>): ReactNode {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.id === value;
        return (
          <Tappable
            key={option.id}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.id)}
            style={[styles.segment, !isInline && styles.growing]}
          >
            <View style={[styles.face, chosen && styles.chosen]}>
              <Text size="small" strong={chosen} centred>
                {option.label}
              </Text>
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(({ colors, dark }) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    maxWidth: '100%',
    borderRadius: radius.button,
    backgroundColor: colors.tints.neutral.ground,
  },
  segment: { padding: 3 },
  growing: { flexGrow: 1 },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: 6,
    paddingVertical: space.xs,
    borderRadius: radius.button - 3,
  },
  chosen: { backgroundColor: dark ? colors.background : colors.card },
}));
