import type { ReadyMade } from '@desktide/shared/content/catalogue/topics';
import { suggestTopics } from '@desktide/shared/rules/topics';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';
import { dotted } from '../../i18n/entryWords';
import { RowCard, Section } from '../Card';
import { ReadyMadeRow } from './rows';

const SHOWN = 3;

/** Topics drawn from the user's patterns, each with its reason. */
export function SuggestedTopics({ onPick }: { onPick(choice: ReadyMade): void }): ReactNode {
  const { t } = useTranslation();
  const journal = useJournal();
  const today = useToday();
  const findings = useQuery(journal.insights.findings(today));
  const topics = useQuery(journal.topics.all);
  const suggestions = findings && topics ? suggestTopics(findings.patterns, topics, today) : [];
  if (suggestions.length === 0) return null;
  return (
    <Section title={t('practice.suggested')}>
      <RowCard>
        {suggestions.slice(0, SHOWN).map(({ catalogueId, tag, count }) => (
          <ReadyMadeRow
            key={catalogueId}
            catalogueId={catalogueId}
            detail={dotted(t(`tags.${tag}`), t('common.entries', { count }))}
            onPress={() => onPick({ catalogueId, tag })}
          />
        ))}
      </RowCard>
    </Section>
  );
}
