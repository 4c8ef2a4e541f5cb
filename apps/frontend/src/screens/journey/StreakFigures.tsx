import { addDays } from '@desktide/shared/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Divider } from '../../components/Card';
import { IconTile, type Glyph } from '../../components/Icon';
import { FlameIcon, TrophyIcon } from '../../components/icons';
import { Row, Stack } from '../../components/layout';
import { Progress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { useTheme } from '../../theme';
import type { TintName } from '../../theme/colors';

/** A streak ends at every free weekend, so the days logged lately stand beside it. */
const SPANS = [7, 30];

export function StreakFigures(): ReactNode {
  const { t } = useTranslation();
  const { insights } = useJournal();
  const { cramped } = useTheme();
  const today = useToday();
  const streak = useQuery(insights.streak(today));
  const recent = useQuery(insights.days(addDays(today, 1 - Math.max(...SPANS)), today));
  if (!streak || !recent) return null;
  return (
    <Card>
      <Row folds top>
        <Run icon={FlameIcon} tint="workload" label={t('streak.current')} days={streak.current} />
        <Run icon={TrophyIcon} tint="accent" label={t('streak.best')} days={streak.best} />
      </Row>
      <Divider />
      <Row folds top>
        {SPANS.map((span) => {
          const logged = recent.filter(({ day }) => day > addDays(today, -span)).length;
          const label = t('streak.lately', { logged, span });
          return (
            <Stack key={span} gap="sm" style={!cramped && styles.half}>
              <Progress label={label} done={logged} total={span} />
              <Text size="small" quiet aria-hidden>
                {label}
              </Text>
            </Stack>
          );
        })}
      </Row>
    </Card>
  );
}

function Run({
  icon,
  tint,
  label,
  days,
}: {
  icon: Glyph;
  tint: TintName;
  label: string;
  days: number;
}): ReactNode {
  const { t } = useTranslation();
  const { cramped, wordsOnly } = useTheme();
  const value = t('common.days', { count: days });
  return (
    <Row
      accessible
      role="img"
      aria-label={t('common.labelled', { label, value })}
      gap="sm"
      style={!cramped && styles.half}
    >
      {!wordsOnly && <IconTile glyph={icon} tint={tint} />}
      <Stack gap="none" fill>
        <Text size="heading">{value}</Text>
        <Text size="caption" quiet>
          {label}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flex: 1 } });
