import type { TimelineFilter } from '@desktide/shared/rules/timeline';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { useStartReflection } from '../../hooks/useStartReflection';

interface Props {
  filter: TimelineFilter;
  query: string;
  onShowAll(): void;
}

export function NothingFound({ filter, query, onShowAll }: Props): ReactNode {
  const { t } = useTranslation();
  if (query === '') return <NoneYet filter={filter} />;
  return (
    <EmptyState title={t('journey.search.none')} text={t('journey.search.advice')}>
      <Button look="tinted" label={t('journey.search.showAll')} onPress={onShowAll} />
    </EmptyState>
  );
}

export function NoneYet({ filter }: Pick<Props, 'filter'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const kind = filter === 'all' ? 'entry' : filter;
  const start = {
    entry: () => navigation.navigate('CheckIn'),
    reflection: useStartReflection(),
    milestone: () => navigation.navigate('Milestone'),
    assessment: () => navigation.navigate('Assessment'),
    topic: () => navigation.navigate('Tabs', { screen: 'Practice' }),
  }[kind];
  return (
    <EmptyState title={t(`journey.empty.${kind}.title`)} text={t(`journey.empty.${kind}.text`)}>
      <Button label={t(`journey.empty.${kind}.action`)} onPress={start} />
    </EmptyState>
  );
}
