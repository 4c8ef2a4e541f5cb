import { DAYS_FOR_PATTERNS, type Findings } from '@desktide/shared/rules/patterns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Divider, Section } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Wrap } from '../../components/layout';
import { Progress } from '../../components/Progress';
import { TagPill } from '../../components/tags';
import { Text } from '../../components/Text';
import { dotted } from '../../i18n/entryWords';

export function NoPatternsYet({ daysToGo, noticed }: Findings): ReactNode {
  const { t } = useTranslation();
  const done = DAYS_FOR_PATTERNS - daysToGo;
  const progress = t('insights.waiting.progress', { done, total: DAYS_FOR_PATTERNS });
  return (
    <Section title={t('insights.patterns')}>
      <Card>
        {daysToGo > 0 ? (
          <>
            <Text strong>{t('insights.waiting.title', { count: daysToGo })}</Text>
            <Progress stepped label={progress} done={done} total={DAYS_FOR_PATTERNS} />
            <Text size="small" quiet>
              {progress}
            </Text>
          </>
        ) : (
          <EmptyState title={t('insights.none.title')} text={t('insights.none.text')} />
        )}
        {noticed.length > 0 && (
          <>
            <Divider />
            <Text size="small" quiet>
              {t('insights.noticed')}
            </Text>
            <Wrap>
              {noticed.map(({ tag, count }) => (
                <TagPill key={tag} tag={tag} label={dotted(t(`tags.${tag}`), String(count))} />
              ))}
            </Wrap>
          </>
        )}
      </Card>
    </Section>
  );
}
