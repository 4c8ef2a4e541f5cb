import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { TrashIcon } from '../../components/icons';
import { useJournal } from '../../hooks/useApp';
import { useRemoveDownload } from '../../hooks/useDownload';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';

/** Also counts and removes the downloads of locked or unpublished items, which have no button of their own. */
export function DownloadUsage(): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const usage = useQuery(useJournal().downloads.usage);
  const handleRemoveAll = useRemoveDownload('all');
  if (!usage?.fileCount) return null;
  const megabytes = formats.score(Math.max(0.1, usage.totalBytes / 1_000_000));
  return (
    <Section title={t('library.download.usage', { count: usage.fileCount, megabytes })}>
      <Button
        look="link"
        icon={TrashIcon}
        label={t('library.download.removeAll')}
        onPress={handleRemoveAll}
      />
    </Section>
  );
}
