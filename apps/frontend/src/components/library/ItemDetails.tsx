import { isItemLocked, type LocalizedItem } from '@desktide/shared/rules/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTransfer } from '../../hooks/useDownload';
import { useIsPremium } from '../../hooks/usePremium';
import { Text } from '../Text';

/** The item's duration or file type, then its state: "4 min · Downloaded". */
export function ItemDetails({ item }: { item: LocalizedItem }): ReactNode {
  const { t } = useTranslation();
  const isLocked = isItemLocked(item, useIsPremium());
  const transfer = useTransfer(item);
  const details = [
    item.durationSec === null
      ? t('library.pdf')
      : t('library.minutes', { minutes: Math.max(1, Math.round(item.durationSec / 60)) }),
    isLocked && t('library.premium'),
    item.localPath !== null && t('library.download.done'),
    transfer?.status === 'failed' && t('library.download.failed'),
  ];
  return (
    <Text size="caption" quiet>
      {details.filter(Boolean).join(' · ')}
    </Text>
  );
}
