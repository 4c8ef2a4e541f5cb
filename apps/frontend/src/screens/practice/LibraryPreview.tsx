import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section } from '../../components/Card';
import { CirclePlayIcon, FileTextIcon, HeadphonesIcon } from '../../components/icons';
import { TrackGrid } from '../../components/library/TrackGrid';
import { ListRow } from '../../components/ListRow';
import { useLibraryItems, useLibraryRefresh } from '../../hooks/useLibrary';

const FEATURED_TRACK_COUNT = 2;

const SEGMENT_ROWS = [
  { segment: 'videos', icon: CirclePlayIcon, tint: 'self' },
  { segment: 'documents', icon: FileTextIcon, tint: 'lift' },
  { segment: 'audio', icon: HeadphonesIcon, tint: 'accent' },
] as const;

export function LibraryPreview(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const tracks = useLibraryItems()?.filter(({ type }) => type === 'audio') ?? [];
  useLibraryRefresh();
  return (
    <>
      {tracks.length > 0 && (
        <Section title={t('library.unwind')}>
          <TrackGrid tracks={tracks} limit={FEATURED_TRACK_COUNT} />
        </Section>
      )}
      <Section title={t('library.title')}>
        <RowCard>
          {SEGMENT_ROWS.map(({ segment, icon, tint }) => (
            <ListRow
              key={segment}
              icon={icon}
              tint={tint}
              title={t(`library.segments.${segment}`)}
              detail={t(`library.summaries.${segment}`)}
              onPress={() => navigation.navigate('Library', { segment })}
            />
          ))}
        </RowCard>
      </Section>
    </>
  );
}
