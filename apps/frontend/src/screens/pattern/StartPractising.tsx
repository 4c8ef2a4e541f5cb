import { TAG_TOPICS } from '@desktide/shared/content/catalogue/topics';
import type { Tag } from '@desktide/shared/content/tags';
import { underWay } from '@desktide/shared/rules/topics';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SproutIcon } from '../../components/icons';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';

export function StartPractising({ tag }: { tag: Tag }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topics } = useJournal();
  const catalogueId = TAG_TOPICS[tag];
  const active = underWay(useQuery(topics.all) ?? [], catalogueId, tag);
  const start = useAction(
    async () => navigation.navigate('Topic', { id: await topics.start({ catalogueId, tag }) }),
    { toast: true },
  );
  return (
    <Button icon={SproutIcon} label={t(active ? 'practice.resume' : 'practice.start')} onPress={start.run} />
  );
}
