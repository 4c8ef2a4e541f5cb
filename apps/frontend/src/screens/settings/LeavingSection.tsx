import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { RowCard, Section } from '../../components/Card';
import { LogOutIcon, TrashIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import type { Unsent } from '../../stores/sync';

export function LeavingSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { session, dialogs } = useApp();
  const { running } = useStore(useJournal().sync.activity);

  function confirm(unsent: Unsent | null): Promise<boolean> {
    const label = t('account.signOut.label');
    if (!unsent)
      return dialogs.confirm({
        label,
        title: t('account.signOut.title'),
        message: t('account.signOut.synced'),
      });
    const sentences = [
      unsent.records > 0 && t('account.signOut.unsent', { count: unsent.records }),
      unsent.draft && t('account.signOut.draft'),
      t('account.signOut.kept'),
    ];
    return dialogs.confirm({
      label,
      title: t('account.signOut.unsentTitle'),
      message: sentences.filter(Boolean).join(' '),
    });
  }

  const signOut = useAction(() => session.signOut(confirm), { toast: true });
  return (
    <Section title={t('account.section')}>
      <RowCard>
        <ListRow
          icon={LogOutIcon}
          tint="neutral"
          title={t('account.signOut.label')}
          detail={signOut.busy && running ? t('sync.running') : undefined}
          onPress={signOut.run}
        />
        <ListRow
          icon={TrashIcon}
          tint="danger"
          title={t('account.delete.label')}
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </RowCard>
    </Section>
  );
}
