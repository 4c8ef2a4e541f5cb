import { isLifting } from '@desktide/shared/content/tags';
import type { Recurrence } from '@desktide/shared/rules/patterns';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { TagTile } from '../../components/tags';
import { useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { dotted } from '../../i18n/entryWords';
import { NoPatternsYet } from './NoPatternsYet';

/** A smaller gap in mood is not worth a pattern's one line. */
const TELLING_MOOD_GAP = 0.5;

export function PatternLists(): ReactNode {
  const { t } = useTranslation();
  const findings = useQuery(useJournal().insights.findings(useToday()));
  if (!findings) return null;

  const { patterns, eased } = findings;
  const lists = [
    { title: t('insights.weighs'), list: patterns.filter(({ tag }) => !isLifting(tag)) },
    { title: t('insights.lifts'), list: patterns.filter(({ tag }) => isLifting(tag)) },
    { title: t('insights.eased'), list: eased },
  ];
  return (
    <>
      {patterns.length === 0 && <NoPatternsYet {...findings} />}
      {lists
        .filter(({ list }) => list.length > 0)
        .map(({ title, list }) => (
          <Section key={title} title={title}>
            <RowCard>
              {list.map((pattern) => (
                <PatternRow key={pattern.tag} {...pattern} />
              ))}
            </RowCard>
          </Section>
        ))}
    </>
  );
}

function PatternRow({ tag, count, countBefore, trend, moods, days }: Recurrence): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();

  function mostTelling(): string | undefined {
    if (trend === 'eased') return t('insights.row.eased', { before: countBefore ?? 0 });
    if (trend === 'rising') return t('insights.row.rising');
    if (moods && Math.abs(moods.with.mood - moods.without.mood) >= TELLING_MOOD_GAP) {
      return t('insights.row.mood', { mood: formats.score(moods.with.mood) });
    }
    const last = days.at(-1);
    return last && t('insights.row.last', { date: formats.day(last, 'short') });
  }

  return (
    <ListRow
      leading={<TagTile tag={tag} />}
      title={t(`tags.${tag}`)}
      detail={dotted(count > 0 ? t('common.entries', { count }) : t('insights.row.none'), mostTelling())}
      onPress={() => navigation.navigate('Pattern', { tag })}
    />
  );
}
