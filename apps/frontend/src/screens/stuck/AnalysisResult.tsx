import { dayOf } from '@desktide/shared/rules/days';
import type { Finding } from '@desktide/shared/schemas/ai';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, RowCard, Section } from '../../components/Card';
import { IconTile, type Glyph } from '../../components/Icon';
import { HeartIcon, RepeatIcon, SignpostIcon } from '../../components/icons';
import { Row, Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { SourceEntriesLink } from '../../components/premium/SourceEntriesLink';
import { Heading, Text } from '../../components/Text';
import { useDayName, useFormats } from '../../hooks/useFormats';
import { dotted } from '../../i18n/entryWords';
import type { SavedAnalysis } from '../../stores/stuckAnalysis';
import { useTheme } from '../../theme';
import type { TintName } from '../../theme/colors';
import { ActionCard } from './ActionCard';

export function AnalysisResult({ analysis }: { analysis: SavedAnalysis }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const formatDay = useDayName();
  const { struggle, situations, emotions, actions, sourceEntryIds, createdAt } = analysis;
  return (
    <>
      <Card>
        <Row folds>
          <IconTile glyph={SignpostIcon} size={48} />
          <Stack gap="none" fill>
            <Heading>{t('stuck.struggle')}</Heading>
            <Text size="small" quiet>
              {dotted(formatDay(dayOf(createdAt)), formats.time(createdAt))}
            </Text>
          </Stack>
        </Row>
        <Text selectable>{struggle}</Text>
        <SourceEntriesLink entryIds={sourceEntryIds} />
      </Card>
      <FindingList title={t('stuck.situations')} findings={situations} icon={RepeatIcon} tint="workload" />
      <FindingList title={t('stuck.emotions')} findings={emotions} icon={HeartIcon} tint="self" />
      {actions.length > 0 && (
        <Section title={t('stuck.actions')}>
          {actions.map((action, index) => (
            <ActionCard key={index} action={action} />
          ))}
        </Section>
      )}
      <Text size="caption" quiet centred>
        {t('ai.disclaimer')}
      </Text>
    </>
  );
}

interface FindingListProps {
  title: string;
  findings: Finding[];
  icon: Glyph;
  tint: TintName;
}

function FindingList({ title, findings, icon, tint }: FindingListProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { colors } = useTheme();
  if (findings.length === 0) return null;
  return (
    <Section title={title}>
      <RowCard>
        {findings.map(({ name, detail, entryIds }, index) => (
          <ListRow
            key={index}
            icon={icon}
            tint={tint}
            title={name}
            detail={detail}
            onPress={() => navigation.navigate('SourceEntries', { entryIds })}
          >
            <Text size="small" strong color={colors.tints[tint].ink}>
              {t('common.entries', { count: entryIds.length })}
            </Text>
          </ListRow>
        ))}
      </RowCard>
    </Section>
  );
}
