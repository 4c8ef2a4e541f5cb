import { addDays } from '@desktide/shared/rules/days';
import { averageOf } from '@desktide/shared/rules/moods';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Row, Stack } from '../../components/layout';
import { Segments } from '../../components/Segments';
import { Heading, Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { useTheme } from '../../theme';
import { MoodChart } from './MoodChart';
import { MoodList } from './MoodList';

const SPANS = [30, 90] as const;

export function MoodCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cramped } = useTheme();
  const formats = useFormats();
  const today = useToday();
  const [span, setSpan] = useState<number>(SPANS[0]);
  const first = addDays(today, 1 - span);
  const all = useQuery(useJournal().insights.moods(addDays(today, 1 - Math.max(...SPANS)), today));
  if (!all) return <Loading />;

  const moods = all.filter(({ day }) => day >= first);
  const average = averageOf(moods);
  return (
    <Card>
      <Row folds>
        <Stack gap="none" fill>
          <Heading size="body">{t('insights.mood.title')}</Heading>
          {moods.length > 0 && (
            <Text size="small" quiet>
              {t('insights.mood.average', { mood: formats.score(average.mood), count: average.days })}
            </Text>
          )}
        </Stack>
        <Segments
          isInline={!cramped}
          label={t('insights.mood.span')}
          options={SPANS.map((id) => ({ id, label: t('common.days', { count: id }) }))}
          value={span}
          onChange={setSpan}
        />
      </Row>
      {moods.length === 0 ? (
        <EmptyState title={t('insights.mood.empty')}>
          <Button label={t('checkIn.title')} onPress={() => navigation.navigate('CheckIn')} />
        </EmptyState>
      ) : cramped ? (
        <MoodList moods={moods} />
      ) : (
        <MoodChart moods={moods} first={first} last={today} />
      )}
    </Card>
  );
}
