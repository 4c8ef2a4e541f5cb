import type { Evidence } from '@desktide/shared/rules/evidence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Stack, Wrap } from '../../components/layout';
import { useTagTint } from '../../components/tags';
import { Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { radius, useTheme } from '../../theme';

const HEIGHTS = { tagged: 26, logged: 12, empty: 4 };

/** The last 30 days: a tall mark where the tag came up, a short one for any other logged day. */
export function DayStrip({ tag, strip, days }: Evidence): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { ink } = useTagTint(tag);
  const formats = useFormats();
  const dates = days.map((day) => formats.day(day, 'short')).join(', ');
  return (
    <Stack
      accessible
      role="img"
      aria-label={dates ? t('pattern.strip', { dates }) : t('pattern.stripEmpty')}
      gap="xs"
    >
      <View style={styles.strip}>
        {strip.map(({ day, state }) => (
          <View
            key={day}
            style={[
              styles.mark,
              { height: HEIGHTS[state], backgroundColor: state === 'tagged' ? ink : colors.line },
            ]}
          />
        ))}
      </View>
      <Wrap apart>
        <Text size="caption" quiet>
          {strip[0] && formats.day(strip[0].day, 'short')}
        </Text>
        <Text size="caption" quiet>
          {t('common.today')}
        </Text>
      </Wrap>
    </Stack>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', alignItems: 'center', gap: 3, height: HEIGHTS.tagged },
  mark: { flex: 1, borderRadius: radius.round },
});
