import { dayOf } from '@desktide/shared/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { IconButton } from '../../components/Button';
import { RowCard } from '../../components/Card';
import {
  CloudCheckIcon,
  CloudOffIcon,
  CloudUploadIcon,
  RefreshCwIcon,
  UserRoundIcon,
} from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { RefusedRow } from '../../components/RefusedRow';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useDayName, useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useOnline } from '../../hooks/useWatched';
import { dotted } from '../../i18n/entryWords';
import { formatEmail } from '../../i18n/formats';
import type { SyncStatus } from '../../stores/sync';

/** Who is signed in, and how their sync stands. */
export function AccountSection(): ReactNode {
  const { t } = useTranslation();
  const { account, sync } = useJournal();
  const status = useQuery(sync.status);
  return (
    <>
      <RowCard>
        <ListRow
          icon={UserRoundIcon}
          title={t('account.title')}
          detail={account.email ? formatEmail(account.email) : t('account.withApple')}
        />
        {status && <SyncRow {...status} />}
        {status?.refused[0] && <RefusedRow first={status.refused[0]} count={status.refused.length} />}
      </RowCard>
      {status?.outdated && <Notice text={t('sync.outdated')} />}
    </>
  );
}

function SyncRow({ unsent, caughtUpAt }: SyncStatus): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayName = useDayName();
  const { sync } = useJournal();
  const { running, failure } = useStore(sync.activity);
  const online = useOnline();
  const retry = useAction(sync.retry, { toast: true });

  const waiting = unsent > 0 && t('sync.unsent', { count: unsent });
  const lastTime =
    caughtUpAt === null ? undefined : dotted(dayName(dayOf(caughtUpAt)), formats.time(caughtUpAt));
  const button = (
    <IconButton icon={RefreshCwIcon} label={t('sync.now')} disabled={running} onPress={retry.run} />
  );

  if (!running && (!online || failure)) {
    return (
      <ListRow
        icon={CloudOffIcon}
        tint="neutral"
        title={waiting || t('sync.paused')}
        detail={t(online ? 'sync.unreachable' : 'sync.offline')}
        trailing={button}
      />
    );
  }
  const unfinished = running ? t('sync.running') : waiting;
  return (
    <ListRow
      icon={unfinished ? CloudUploadIcon : CloudCheckIcon}
      tint={unfinished ? 'accent' : 'lift'}
      title={unfinished || t('sync.done')}
      detail={lastTime}
      trailing={button}
    />
  );
}
