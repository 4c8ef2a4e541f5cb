import type { Entry } from '@desktide/shared/schemas/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { DoubleTapGuard } from '../../components/DoubleTapGuard';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { NotebookPenIcon, PencilIcon, TrashIcon } from '../../components/icons';
import { Wrap } from '../../components/layout';
import { Screen } from '../../components/Screen';
import { useJournal } from '../../hooks/useApp';
import { useDelete } from '../../hooks/useDelete';
import { useQuery } from '../../hooks/useQuery';
import { useStartReflection } from '../../hooks/useStartReflection';
import type { ScreenProps } from '../../navigation/routes';
import { EntryFields } from './EntryFields';
import { EntryTags } from './EntryTags';
import { LinkedTopic } from './LinkedTopic';
import { ReplacedTexts } from './ReplacedTexts';
import { ShareStory } from './ShareStory';

export function EntryScreen({ route }: ScreenProps<'Entry'>): ReactNode {
  const { t } = useTranslation();
  const entry = useQuery(useJournal().entries.byId(route.params.id));
  if (entry) return <EntryDetail entry={entry} />;
  return (
    <Screen header={<Header title={t('entry.title')} />}>
      {entry === null && <EmptyState fill title={t('entry.gone')} />}
    </Screen>
  );
}

function EntryDetail({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { entries } = useJournal();
  const reflect = useStartReflection(entry.id);
  const remove = useDelete({ title: t('entry.delete.title'), message: t('entry.delete.message') }, () =>
    entries.remove(entry.id),
  );
  const isCheckIn = entry.kind === 'checkin';

  return (
    <Screen
      header={
        <Header
          title={t(`entry.kinds.${entry.kind}`)}
          actions={<IconButton icon={TrashIcon} label={t('common.delete')} onPress={remove} />}
        />
      }
      footer={
        <DoubleTapGuard>
          <Wrap>
            <Button
              grow={1}
              look="tinted"
              icon={PencilIcon}
              label={t('common.edit')}
              onPress={() => navigation.navigate(isCheckIn ? 'CheckIn' : 'Reflection', { editId: entry.id })}
            />
            {isCheckIn ? (
              <Button grow={3} icon={NotebookPenIcon} label={t('entry.reflect')} onPress={reflect} />
            ) : (
              <ShareStory reflection={entry} />
            )}
          </Wrap>
        </DoubleTapGuard>
      }
    >
      <EntryFields entry={entry} />
      {entry.topicId !== null && <LinkedTopic id={entry.topicId} />}
      <ReplacedTexts entryId={entry.id} />
      <EntryTags entry={entry} />
    </Screen>
  );
}
