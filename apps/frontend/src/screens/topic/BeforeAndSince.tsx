import type { Tag } from '@desktide/shared/content/tags';
import { DAYS_TO_JUDGE, type Share } from '@desktide/shared/rules/beforeAndSince';
import type { Day } from '@desktide/shared/rules/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard, Section } from '../../components/Card';
import { Stack, Wrap } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Progress } from '../../components/Progress';
import { TagTile } from '../../components/tags';
import { Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { space } from '../../theme';

export function BeforeAndSince({ tag, startedOn }: { tag: Tag; startedOn: Day }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const figures = useQuery(useJournal().topics.beforeAndSince(tag, startedOn, useToday()));
  if (!figures) return null;

  const { before, since, verdict } = figures;
  return (
    <Section title={t('practice.change.title')}>
      <RowCard>
        <ListRow
          leading={<TagTile tag={tag} />}
          title={t(`tags.${tag}`)}
          detail={t(`practice.change.${verdict}`, { count: DAYS_TO_JUDGE - since.logged })}
          onPress={() => navigation.navigate('Pattern', { tag })}
        />
        <Stack gap="lg" style={styles.figures}>
          <Period name={t('practice.change.before')} {...before} />
          <Period name={t('practice.change.since')} {...since} />
          <Text size="caption" quiet>
            {t('practice.change.basis')}
          </Text>
        </Stack>
      </RowCard>
    </Section>
  );
}

function Period({ name, tagged, logged }: Share & { name: string }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack gap="sm">
      <Wrap apart gap="xs">
        <Text size="small" quiet>
          {name}
        </Text>
        <Text size="small" strong>
          {logged > 0 ? t('practice.change.share', { tagged, count: logged }) : t('practice.change.nothing')}
        </Text>
      </Wrap>
      <Progress label={name} done={tagged} total={logged} />
    </Stack>
  );
}

const styles = StyleSheet.create({ figures: { paddingVertical: space.md } });
