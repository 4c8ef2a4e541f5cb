import { dayOf } from '@desktide/shared/rules/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Card, RowCard, Section } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { TargetIcon, TrashIcon } from '../../components/icons';
import { Row, Stack } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useDelete } from '../../hooks/useDelete';
import { useDayName } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import type { DocumentAnalysis } from '../../stores/documents';
import { space } from '../../theme';
import { KIND_TILES } from './appearance';
import { SentText } from './SentText';

export function DocumentResultScreen({ route }: ScreenProps<'DocumentResult'>): ReactNode {
  const { t } = useTranslation();
  const { id } = route.params;
  const { documents } = useJournal();
  const analysis = useQuery(documents.getAnalysis(id));
  const handleDelete = useDelete(t('reader.result.delete', { returnObjects: true }), () =>
    documents.deleteAnalysis(id),
  );
  return (
    <Screen
      header={
        <Header
          title={t('reader.result.title')}
          actions={
            analysis && <IconButton icon={TrashIcon} label={t('common.delete')} onPress={handleDelete} />
          }
        />
      }
    >
      {analysis === undefined && <Loading />}
      {analysis === null && <EmptyState fill title={t('reader.result.missing')} />}
      {analysis && <AnalysisDetails {...analysis} />}
    </Screen>
  );
}

function AnalysisDetails({ kind, createdAt, result, maskedText }: DocumentAnalysis): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'DocumentResult'>['navigation']>();
  const formatDay = useDayName();
  const { icon, tint } = KIND_TILES[kind];
  return (
    <>
      <Card>
        <Row folds>
          <IconTile glyph={icon} tint={tint} size={48} />
          <Stack gap="none" fill>
            <Heading>{t(`reader.kinds.${kind}`)}</Heading>
            <Text size="small" quiet>
              {formatDay(dayOf(createdAt), 'long')}
            </Text>
          </Stack>
        </Row>
        <Text selectable>{result.summary}</Text>
      </Card>
      <Section title={t('reader.result.fit')}>
        <Card style={styles.fitCard}>
          <Text selectable>{result.fit}</Text>
          <Button
            look="link"
            icon={TargetIcon}
            label={t('reader.result.openSkills')}
            onPress={() => navigation.popTo('Tabs', { screen: 'Journey', params: { part: 'skills' } })}
          />
        </Card>
      </Section>
      <Section title={t('reader.result.talkingPoints')}>
        <RowCard>
          {result.talkingPoints.map((point, index) => (
            <Row key={index} folds style={styles.talkingPoint}>
              <View style={styles.pointNumber}>
                <Pill tint="accent" label={String(index + 1)} />
              </View>
              <Text selectable>{point}</Text>
            </Row>
          ))}
        </RowCard>
      </Section>
      <SentText maskedText={maskedText} />
      <Notice tint="neutral" text={t('reader.result.disclaimer')} />
    </>
  );
}

const styles = StyleSheet.create({
  fitCard: { gap: 0, paddingBottom: space.xs },
  pointNumber: { minWidth: 26, alignItems: 'center' },
  talkingPoint: { alignItems: 'flex-start', paddingVertical: space.md },
});
