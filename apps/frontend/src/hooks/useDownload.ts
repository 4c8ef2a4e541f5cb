import type { LocalizedItem } from '@desktide/shared/rules/library';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { Transfer } from '../stores/downloads';
import { useAction } from './useAction';
import { useApp, useJournal } from './useApp';

export function useTransfer({ fileKey }: LocalizedItem): Transfer | undefined {
  return useStore(useJournal().downloads.transfers, (transfers) => transfers[fileKey]);
}

/** The returned function asks for confirmation, then removes the download of `item`, or all downloads. */
export function useRemoveDownload(item: LocalizedItem | 'all'): () => void {
  const { t } = useTranslation();
  const { dialogs } = useApp();
  const { downloads } = useJournal();
  return useAction(
    async () => {
      const isConfirmed = await dialogs.confirm({
        title: t(item === 'all' ? 'library.download.removeAllTitle' : 'library.download.removeTitle'),
        message: t('library.download.removeMessage'),
        label: t('library.download.confirmRemove'),
      });
      if (isConfirmed) await (item === 'all' ? downloads.removeAll() : downloads.remove(item));
    },
    { toast: true },
  ).run;
}
