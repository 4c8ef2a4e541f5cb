import { DIMENSIONS, TOP_SCORE, type Dimension } from '@desktide/shared/content/assessment';
import { DIMENSION_TOPICS } from '@desktide/shared/content/catalogue/topics';
import { lowestDimension, scoreOf, type Result } from '@desktide/shared/rules/assessment';
import { dayOf } from '@desktide/shared/rules/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { Card, RowCard, Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { PencilIcon, TrashIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { TopicOffer } from '../../components/topics/rows';
import { useJournal } from '../../hooks/useApp';
import { useDelete } from '../../hooks/useDelete';
import { useDayName, useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { changeWords, totalChangeWords, totalWords } from '../../i18n/assessmentWords';
import { dotted } from '../../i18n/entryWords';
import { capitalised } from '../../i18n/formats';
import type { ScreenProps } from '../../navigation/routes';
import { DIMENSION_LOOKS } from './looks';
import { ScoreShape } from './ScoreShape';

export function AssessmentResultScreen({ route }: ScreenProps<'AssessmentResult'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const { assessments } = useJournal();
  const result = useQuery(assessments.byId(id));
  const remove = useDelete({ title: t('assessment.result.delete'), message: t('entry.delete.message') }, () =>
    assessments.remove(id),
  );
  return (
    <Screen
      header={
        <Header
          title={t('assessment.result.title')}
          actions={result && <IconButton icon={TrashIcon} label={t('common.delete')} onPress={remove} />}
        />
      }
    >
      {result && <Scores {...result} />}
      {result === null && <EmptyState fill title={t('assessment.result.gone')} />}
    </Screen>
  );
}

function Scores(result: Result): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dayName = useDayName();
  const { id, total, takenAt } = result.attempt;
  const lowest = lowestDimension(result);
  return (
    <>
      <Card>
        <Stack gap="none">
          <Heading size="title" centred>
            {totalWords(t, total)}
          </Heading>
          <Text size="small" quiet centred>
            {dotted(dayName(dayOf(takenAt)), totalChangeWords(t, result))}
          </Text>
        </Stack>
        <ScoreShape {...result} />
      </Card>
      <Section title={t('assessment.result.scores', { top: TOP_SCORE })}>
        <RowCard>
          {DIMENSIONS.map((dimension) => (
            <ScoreRow key={dimension} dimension={dimension} {...result} />
          ))}
        </RowCard>
      </Section>
      <TopicOffer
        title={
          lowest
            ? t('assessment.result.lowest', { dimension: t(`assessment.dimensions.${lowest}.name`) })
            : t('assessment.result.level')
        }
        catalogueId={DIMENSION_TOPICS[lowest ?? DIMENSIONS[0]]}
      />
      <Notice tint="neutral" text={t('assessment.caveat')} />
      <Button
        look="tinted"
        icon={PencilIcon}
        label={t('assessment.result.edit')}
        onPress={() => navigation.navigate('AssessmentForm', { editId: id })}
      />
    </>
  );
}

function ScoreRow({ dimension, attempt, previous }: Result & { dimension: Dimension }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const score = scoreOf(attempt.answers, dimension);
  const before = previous && scoreOf(previous.answers, dimension);
  return (
    <ListRow
      leading={<IconTile {...DIMENSION_LOOKS[dimension]} />}
      title={t(`assessment.dimensions.${dimension}.name`)}
      detail={
        before === null
          ? t(`assessment.dimensions.${dimension}.about`)
          : capitalised(changeWords(t, score, before, formats.score(before)))
      }
      trailing={
        <Stack>
          <Text size="heading">{formats.score(score)}</Text>
        </Stack>
      }
    />
  );
}
