import { dayOf } from '@desktide/shared/rules/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard, Section } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { EyeOffIcon, FileTextIcon, LockIcon, PlusIcon, ShieldCheckIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { ExpiryNotice } from '../../components/premium/ExpiryNotice';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useDayName } from '../../hooks/useFormats';
import { useIsPremium, useRequirePremium } from '../../hooks/usePremium';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import type { DocumentAnalysis } from '../../stores/documents';
import { space, themedStyles } from '../../theme';
import { KIND_TILES } from './appearance';
import { ReaderIllustration } from './ReaderIllustration';

const USAGE_STEPS = [
  { id: 'add', icon: FileTextIcon, tint: 'accent' },
  { id: 'mask', icon: EyeOffIcon, tint: 'self' },
  { id: 'send', icon: ShieldCheckIcon, tint: 'lift' },
] as const;

/** Only starting an analysis needs Premium, so saved ones stay readable after it expires. */
export function DocumentsScreen({ navigation }: ScreenProps<'Documents'>): ReactNode {
  const { t } = useTranslation();
  const analyses = useQuery(useJournal().documents.analyses);
  const isPremium = useIsPremium();
  const requirePremium = useRequirePremium();
  return (
    <Screen
      header={<Header title={t('reader.title')} />}
      footer={
        <Button
          icon={isPremium ? PlusIcon : LockIcon}
          label={t('reader.start')}
          onPress={() => requirePremium(() => navigation.navigate('DocumentForm'))}
        />
      }
    >
      <ExpiryNotice />
      {!analyses && <Loading />}
      {analyses && (analyses.length === 0 ? <Introduction /> : <AnalysisList analyses={analyses} />)}
      {analyses && <UsageSteps />}
    </Screen>
  );
}

function Introduction(): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <ReaderIllustration>
      <Stack gap="xs" style={styles.introText}>
        <Heading centred>{t('reader.intro.title')}</Heading>
        <Text size="small" quiet centred>
          {t('reader.intro.text')}
        </Text>
      </Stack>
    </ReaderIllustration>
  );
}

function UsageSteps(): ReactNode {
  const { t } = useTranslation();
  return (
    <Section title={t('reader.intro.steps')}>
      <RowCard>
        {USAGE_STEPS.map(({ id, ...tile }) => (
          <ListRow
            key={id}
            {...tile}
            title={t(`reader.intro.${id}.title`)}
            detail={t(`reader.intro.${id}.detail`)}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function AnalysisList({ analyses }: { analyses: DocumentAnalysis[] }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatDay = useDayName();
  return (
    <Section title={t('reader.saved')}>
      <RowCard>
        {analyses.map(({ id, kind, createdAt, result }) => (
          <ListRow
            key={id}
            {...KIND_TILES[kind]}
            title={t(`reader.kinds.${kind}`)}
            detail={formatDay(dayOf(createdAt))}
            onPress={() => navigation.navigate('DocumentResult', { id })}
          >
            <Text size="small" numberOfLines={2}>
              {result.summary}
            </Text>
          </ListRow>
        ))}
      </RowCard>
    </Section>
  );
}

const useStyles = themedStyles(({ gutter }) => ({
  introText: { paddingTop: space.xl, paddingHorizontal: gutter },
}));
