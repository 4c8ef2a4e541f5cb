import { groupByEach } from '@desktide/shared/rules/lists';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { RowCard, Section } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { space } from '../../theme';
import { MilestoneRow } from './MilestoneRow';
import { NoneYet } from './NothingFound';

export function MilestoneList(): ReactNode {
  const formats = useFormats();
  const milestones = useQuery(useJournal().milestones.all);
  if (!milestones) return <Loading />;
  if (milestones.length === 0) return <NoneYet filter="milestone" />;
  return [...groupByEach(milestones, ({ date }) => [date.slice(0, 4)])].map(([year, ofYear]) => (
    <Section key={year} title={year}>
      <RowCard>
        {ofYear.map((milestone) => (
          <MilestoneRow key={milestone.id} milestone={milestone} lead={formats.day(milestone.date, 'short')}>
            {milestone.note !== null && (
              <Text size="small" numberOfLines={3} style={styles.note}>
                {milestone.note}
              </Text>
            )}
          </MilestoneRow>
        ))}
      </RowCard>
    </Section>
  ));
}

const styles = StyleSheet.create({ note: { marginTop: space.xs } });
