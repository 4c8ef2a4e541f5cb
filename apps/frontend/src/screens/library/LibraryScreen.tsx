import type { LocalizedItem } from '@desktide/shared/rules/library';
import type { LibraryType } from '@desktide/shared/schemas/library';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { CloudOffIcon } from '../../components/icons';
import { TrackGrid } from '../../components/library/TrackGrid';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useLibraryItems, useLibraryRefresh } from '../../hooks/useLibrary';
import { useOnline } from '../../hooks/useWatched';
import type { LibrarySegment, ScreenProps } from '../../navigation/routes';
import { DocumentCard } from './DocumentCard';
import { DownloadUsage } from './DownloadUsage';
import { VideoCard } from './VideoCard';

const SEGMENTS: LibrarySegment[] = ['videos', 'documents', 'audio'];

const SEGMENT_BY_TYPE: Record<LibraryType, LibrarySegment> = {
  video: 'videos',
  document: 'documents',
  certificate: 'documents',
  audio: 'audio',
};

export function LibraryScreen({ route }: ScreenProps<'Library'>): ReactNode {
  const { t } = useTranslation();
  const [segment, setSegment] = useState(route.params?.segment ?? 'videos');
  const isOnline = useOnline();
  const items = useLibraryItems();
  const refresh = useLibraryRefresh();
  const header = <Header title={t('library.title')} />;

  if (!items) {
    const failure = isOnline ? refresh.failure : 'offline';
    return (
      <Screen header={header}>
        {items === null && failure ? (
          <EmptyState fill title={t('library.loadFailed')} text={t(`failure.${failure}`)}>
            <Button label={t('common.retry')} busy={refresh.busy} onPress={refresh.run} />
          </EmptyState>
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <Segments
        label={t('library.title')}
        options={SEGMENTS.map((id) => ({ id, label: t(`library.segments.${id}`) }))}
        value={segment}
        onChange={setSegment}
      />
      {!isOnline && <Notice tint="neutral" icon={CloudOffIcon} text={t(`library.offline.${segment}`)} />}
      <SegmentItems segment={segment} items={items.filter(({ type }) => SEGMENT_BY_TYPE[type] === segment)} />
      {segment !== 'videos' && <DownloadUsage />}
    </Screen>
  );
}

function SegmentItems({ segment, items }: { segment: LibrarySegment; items: LocalizedItem[] }): ReactNode {
  const { t } = useTranslation();
  if (items.length === 0)
    return <EmptyState fill title={t('library.empty.title')} text={t('library.empty.text')} />;
  if (segment === 'videos') return items.map((video) => <VideoCard key={video.id} video={video} />);
  if (segment === 'audio') return <TrackGrid tracks={items} />;
  return (
    <>
      <DocumentSection type="document" items={items} />
      <DocumentSection type="certificate" items={items} />
    </>
  );
}

function DocumentSection({
  type,
  items,
}: {
  type: 'document' | 'certificate';
  items: LocalizedItem[];
}): ReactNode {
  const { t } = useTranslation();
  const sectionItems = items.filter((item) => item.type === type);
  if (sectionItems.length === 0) return null;
  return (
    <Section title={t(`library.sections.${type}`)}>
      {sectionItems.map((item, index) => (
        <DocumentCard key={item.id} item={item} index={index} />
      ))}
    </Section>
  );
}
