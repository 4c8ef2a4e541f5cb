import { SCALE } from '@desktide/shared/content/assessment';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { CheckIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { radius, space, themedStyles, useTheme } from '../../theme';

export function Scale({ value, onPick }: { value?: number; onPick(answer: number): void }): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Stack role="radiogroup" aria-label={t('assessment.prompt')} gap="sm" style={styles.scale}>
      {SCALE.map((answer) => {
        const chosen = answer === value;
        return (
          <Tappable
            key={answer}
            role="radio"
            aria-checked={chosen}
            onPress={() => onPick(answer)}
            style={[styles.answer, chosen && styles.chosen]}
          >
            <Text strong centred color={colors.accent} style={styles.number}>
              {answer}
            </Text>
            <Stack style={styles.label}>
              <Text strong={chosen} color={chosen ? colors.accent : undefined}>
                {t(`assessment.scale.${answer}`)}
              </Text>
            </Stack>
            {chosen && <Icon glyph={CheckIcon} color={colors.accent} />}
          </Tappable>
        );
      })}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, gutter, scale, wordsOnly }) => ({
  // It sits at the bottom, so each answer stays under the same thumb however long the question is.
  scale: { marginTop: 'auto' },
  answer: {
    flexDirection: 'row',
    flexWrap: wordsOnly ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: gutter,
    padding: gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.tints.accent.ground },
  // Yoga never wraps a row's only child that both grows and shrinks.
  label: { flexGrow: 1, flexShrink: wordsOnly ? 0 : 1, maxWidth: '100%' },
  number: { flexShrink: 0, minWidth: space.md * scale },
}));
