import { weekdayOf } from '@desktide/shared/rules/days';
import type { Evidence } from '@desktide/shared/rules/evidence';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider } from '../../components/Card';
import { Row, Stack, Wrap } from '../../components/layout';
import { MoodFigure } from '../../components/MoodFigure';
import { Pill } from '../../components/Pill';
import { TagPill, TagTile } from '../../components/tags';
import { Heading, Text } from '../../components/Text';
import { useFormats } from '../../hooks/useFormats';
import { DayStrip } from './DayStrip';

/** The figures behind a pattern. Each appears only when there is enough behind it. */
export function EvidenceCard(evidence: Evidence): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const { tag, count, countBefore, strip, moods, companion, weekday, values } = evidence;
  const change =
    countBefore === null ? 'alone' : count > countBefore ? 'up' : count < countBefore ? 'down' : 'same';
  const thatWeekday = strip.find(({ day }) => weekdayOf(day) === weekday?.key)?.day;

  return (
    <Card>
      <Row folds>
        <TagTile tag={tag} size={48} />
        <Stack gap="none" fill>
          <Heading>{t(`tags.${tag}`)}</Heading>
          <Text size="small" quiet>
            {t(`pattern.count.${change}`, {
              entries: t('common.entries', { count }),
              before: countBefore ?? 0,
            })}
          </Text>
        </Stack>
      </Row>
      <DayStrip {...evidence} />
      {moods && (
        <Fact>
          <Row folds top>
            <MoodFigure mood={moods.with.mood} caption={t('pattern.moodWith', { days: moods.with.days })} />
            <MoodFigure
              mood={moods.without.mood}
              caption={t('pattern.moodWithout', { days: moods.without.days })}
            />
          </Row>
        </Fact>
      )}
      {companion && (
        <Fact>
          <Wrap accessible>
            <Text size="small">{t('pattern.comesWith')}</Text>
            <TagPill tag={companion.key} />
            <Text size="small">{t('pattern.share', { part: companion.count, whole: count })}</Text>
          </Wrap>
        </Fact>
      )}
      {weekday && thatWeekday !== undefined && (
        <Fact>
          <Text size="small">
            {t('pattern.weekday', {
              weekday: formats.day(thatWeekday, 'weekday'),
              part: weekday.count,
              whole: count,
            })}
          </Text>
        </Fact>
      )}
      {values.length > 0 && (
        <Fact>
          <Wrap accessible>
            <Text size="small">{t('pattern.values')}</Text>
            {values.map((value) => (
              <Pill
                key={value.key}
                tint="accent"
                label={t('pattern.value', { value: t(`values.${value.key}`), times: value.count })}
              />
            ))}
          </Wrap>
        </Fact>
      )}
      <Fact>
        <Text size="caption" quiet>
          {t(countBefore === null ? 'pattern.basis' : 'pattern.basisBoth', {
            days: t('common.days', { count: evidence.daysLogged }),
            before: evidence.daysLoggedBefore,
          })}
        </Text>
      </Fact>
    </Card>
  );
}

function Fact({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Divider />
      {children}
    </>
  );
}
