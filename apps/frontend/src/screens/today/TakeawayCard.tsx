import { daysBetween } from '@desktide/shared/rules/days';
import type { ReturningTakeaway } from '@desktide/shared/rules/takeaways';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Wrap } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { TriedSheet } from '../../components/TriedSheet';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { useFormats, useInlineDayName } from '../../hooks/useFormats';
import { useToday } from '../../hooks/useWatched';
import { radius, space, themedStyles, useTheme } from '../../theme';

export function TakeawayCard({ reflection, tag }: ReturningTakeaway): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { toasts } = useApp();
  const { entries } = useJournal();
  const { colors } = useTheme();
  const styles = useStyles();
  const origin = useOrigin({ reflection, tag });
  const [telling, setTelling] = useState(false);

  const answer = useAction(
    async (given: 'not-yet' | 'let-go') => {
      await entries.followUp(reflection.id, given);
      toasts.show(t(`takeaway.thanks.${given}`));
    },
    { toast: true },
  );

  return (
    <View style={styles.card}>
      <View aria-hidden style={styles.waves}>
        <Svg width="100%" height="100%" viewBox="0 0 360 60" preserveAspectRatio="none" fill={colors.onDeep}>
          <Path d="M0 30C50 14 100 20 160 30S280 -6 360 8V60H0Z" opacity={0.07} />
          <Path d="M0 48C60 30 120 40 190 48S300 24 360 30V60H0Z" opacity={0.07} />
        </Svg>
      </View>
      <Tappable onPress={() => navigation.navigate('Entry', { id: reflection.id })} style={styles.words}>
        <Text size="small" color={colors.onDeep}>
          {origin}
        </Text>
        <Text strong color={colors.onDeep}>
          {reflection.takeaway}
        </Text>
      </Tappable>
      <Wrap gap="xs">
        {(['tried', 'not-yet', 'let-go'] as const).map((given) => (
          <Tappable
            key={given}
            onPress={() => (given === 'tried' ? setTelling(true) : answer.run(given))}
            style={[styles.answer, given === 'tried' && styles.first]}
          >
            <Text size="small" strong color={given === 'tried' ? colors.deep : colors.onDeep}>
              {t(`takeaway.answers.${given}`)}
            </Text>
          </Tappable>
        ))}
      </Wrap>
      {telling && <TriedSheet reflection={reflection} onClose={() => setTelling(false)} />}
    </View>
  );
}

/** Says when the takeaway was written, and what brought it back. */
function useOrigin({ reflection: { occurredOn }, tag }: ReturningTakeaway): string {
  const { t } = useTranslation();
  const formats = useFormats();
  const getDayName = useInlineDayName();
  const age = daysBetween(occurredOn, useToday());
  const day = age > 1 && age < 7 ? formats.day(occurredOn, 'weekday') : getDayName(occurredOn);
  return tag ? t('takeaway.again', { tag: t(`tags.${tag}`), day }) : t('takeaway.from', { day });
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  card: {
    gap: space.md,
    paddingVertical: 14,
    paddingHorizontal: gutter,
    overflow: 'hidden',
    borderRadius: radius.card,
    backgroundColor: colors.deep,
  },
  waves: { position: 'absolute', left: 0, right: 0, bottom: 0, height: 64 },
  words: { gap: space.xs },
  answer: { justifyContent: 'center', paddingHorizontal: 14, borderRadius: radius.chip },
  first: { paddingHorizontal: space.lg, backgroundColor: colors.onDeep },
}));
