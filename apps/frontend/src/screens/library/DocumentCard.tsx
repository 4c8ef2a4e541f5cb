import type { LocalizedItem } from '@desktide/shared/rules/library';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorText } from '../../components/announcedText';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { DownloadIcon, LockIcon, RefreshCwIcon, ShareIcon, TrashIcon, XIcon } from '../../components/icons';
import { Row, Stack, Wrap } from '../../components/layout';
import { ItemDetails } from '../../components/library/ItemDetails';
import { Progress } from '../../components/Progress';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useRemoveDownload, useTransfer } from '../../hooks/useDownload';
import { useItemAccess } from '../../hooks/useLibrary';
import { DocumentThumbnail } from './DocumentThumbnail';

export function DocumentCard({ item, index }: { item: LocalizedItem; index: number }): ReactNode {
  return (
    <Card role="group" aria-label={item.title}>
      <Row top folds>
        <DocumentThumbnail index={index} isCertificate={item.type === 'certificate'} />
        <Stack gap="none" fill>
          <Text strong>{item.title}</Text>
          <Text size="small" quiet>
            {item.description}
          </Text>
          <ItemDetails item={item} />
        </Stack>
      </Row>
      <DocumentActions item={item} />
    </Card>
  );
}

function DocumentActions({ item }: { item: LocalizedItem }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { downloads } = useJournal();
  const { isLocked, requireAccess } = useItemAccess(item);
  const transfer = useTransfer(item);
  const handleRemove = useRemoveDownload(item);
  const share = useAction(() => downloads.share(item), { toast: true });

  async function downloadAndShare(): Promise<void> {
    const isStored = await downloads.start(item);
    // The share sheet must not open over a screen that the user has moved on to.
    if (isStored && navigation.isFocused()) share.run();
  }

  function handleOpen(): void {
    requireAccess(item.localPath === null ? downloadAndShare : share.run);
  }

  if (isLocked)
    return <Button look="tinted" icon={LockIcon} label={t('library.unlock')} onPress={handleOpen} />;

  if (transfer?.status === 'running') {
    return (
      <Row folds>
        <Stack gap="xs" fill>
          <Wrap apart>
            <Text size="small" strong>
              {t('library.download.running')}
            </Text>
            <Text size="small" quiet>
              {t('library.download.percent', { percent: transfer.percent })}
            </Text>
          </Wrap>
          <Progress label={t('library.download.running')} done={transfer.percent} total={100} />
        </Stack>
        <IconButton
          icon={XIcon}
          label={t('library.download.cancel')}
          onPress={() => downloads.cancel(item)}
        />
      </Row>
    );
  }

  if (transfer?.status === 'failed') {
    return (
      <>
        <ErrorText>{t(`failure.${transfer.failure}`)}</ErrorText>
        <Button look="tinted" icon={RefreshCwIcon} label={t('library.download.retry')} onPress={handleOpen} />
      </>
    );
  }

  if (item.localPath === null) {
    return (
      <Button look="tinted" icon={DownloadIcon} label={t('library.download.start')} onPress={handleOpen} />
    );
  }

  return (
    <Row gap="sm">
      <Stack fill>
        <Button look="tinted" icon={ShareIcon} label={t('library.download.share')} onPress={handleOpen} />
      </Stack>
      <IconButton icon={TrashIcon} label={t('library.download.remove')} onPress={handleRemove} />
    </Row>
  );
}
