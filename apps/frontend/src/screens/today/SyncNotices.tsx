import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RowCard } from '../../components/Card';
import { Loading } from '../../components/EmptyState';
import { CloudDownloadIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { RefusedRow } from '../../components/RefusedRow';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { useOnline } from '../../hooks/useWatched';

/** Sync shows on Today only while the journal first arrives, or when a record was refused. */
export function SyncNotices(): ReactNode {
  const { account, sync } = useJournal();
  const status = useQuery(sync.status);
  if (!status) return null;

  const arriving = status.caughtUpAt === null && !account.isNew;
  const [refused] = status.refused;
  if (!arriving && !refused) return null;
  return (
    <RowCard>
      {arriving && <FirstSyncRow />}
      {refused && <RefusedRow first={refused} count={status.refused.length} />}
    </RowCard>
  );
}

function FirstSyncRow(): ReactNode {
  const { t } = useTranslation();
  const { sync } = useJournal();
  const count = useQuery(sync.entriesHere) ?? 0;
  const { running, failure } = useStore(sync.activity);
  const paused = !useOnline() || (failure !== null && !running);
  return (
    <ListRow
      icon={CloudDownloadIcon}
      title={t('sync.first.title')}
      detail={
        paused
          ? t('sync.first.paused')
          : count > 0
            ? t('sync.first.soFar', { count })
            : t('sync.first.starting')
      }
      trailing={!paused && <Loading />}
    />
  );
}
