import type { ExportChoice } from '@desktide/shared/rules/timeline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Button } from '../../components/Button';
import { Card, Section } from '../../components/Card';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ShareIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { FailureNotice, Notice } from '../../components/Notice';
import { Screen, ScreenFrame, useScrollProps } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import {
  formatCounts,
  formatDocument,
  isSectionStart,
  omitParagraphs,
  type ExportDocument,
} from '../../i18n/exportDocument';
import type { ScreenProps } from '../../navigation/routes';
import { ParagraphCard } from './ParagraphCard';

export function ExportPreviewScreen({ route, navigation }: ScreenProps<'ExportPreview'>): ReactNode {
  const { t } = useTranslation();
  const { exporter } = useJournal();
  const document = useQuery(exporter.queryDocument(route.params, { t, formats: useFormats() }));
  if (document) return <Preview choice={route.params} document={document} />;
  return (
    <Screen header={<Header title={t('exporting.preview')} />}>
      {document === null ? (
        <EmptyState fill title={t('exporting.empty.title')}>
          <Button label={t('exporting.empty.action')} onPress={() => navigation.popTo('Export')} />
        </EmptyState>
      ) : (
        <Loading />
      )}
    </Screen>
  );
}

/** Shows every paragraph of `document` in full, and shares the checked ones. */
function Preview({ choice, document }: { choice: ExportChoice; document: ExportDocument }): ReactNode {
  const { t } = useTranslation();
  const { exporter } = useJournal();
  const scrollProps = useScrollProps();
  const [omittedIds, setOmittedIds] = useState<string[]>([]);
  const selection = omitParagraphs(document, omittedIds);
  const share = useAction(() => exporter.shareText(choice, formatDocument(t, selection)));

  function toggleParagraph(id: string): void {
    setOmittedIds((ids) => (ids.includes(id) ? ids.filter((otherId) => otherId !== id) : [...ids, id]));
  }

  return (
    <ScreenFrame
      header={<Header title={t('exporting.preview')} />}
      footer={
        <>
          <FailureNotice failure={share.failure} />
          <DoubleTapGuard>
            <Button
              icon={ShareIcon}
              label={t('exporting.share')}
              disabled={selection.paragraphs.length === 0}
              busy={share.busy}
              onPress={share.run}
            />
          </DoubleTapGuard>
        </>
      }
    >
      <FlatList
        {...scrollProps}
        ListHeaderComponent={<Summary document={selection} />}
        data={document.paragraphs}
        extraData={omittedIds}
        keyExtractor={({ id }) => id}
        renderItem={({ item, index }) => {
          const card = (
            <ParagraphCard
              paragraph={item}
              isIncluded={!omittedIds.includes(item.id)}
              onToggle={() => toggleParagraph(item.id)}
            />
          );
          return isSectionStart(document, index) ? <Section title={item.heading}>{card}</Section> : card;
        }}
        windowSize={7}
      />
    </ScreenFrame>
  );
}

function Summary({ document }: { document: ExportDocument }): ReactNode {
  const { t } = useTranslation();
  return (
    <Stack>
      <Card>
        <Stack gap="xs">
          <Heading>{document.title}</Heading>
          <Text size="small">{document.period}</Text>
          <Text size="small" quiet>
            {formatCounts(t, document)}
          </Text>
        </Stack>
      </Card>
      <Notice tint="neutral" text={t('exporting.readFirst')} />
    </Stack>
  );
}
