import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Refused } from '../stores/sync';
import { CloudAlertIcon } from './icons';
import { ListRow } from './ListRow';

/** Tells of the records that the server refused, and opens the first of them. */
export function RefusedRow({ first, count }: { first: Refused; count: number }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();

  function openRecord(): void {
    const { type, id, topicId } = first;
    if (type === 'entry') navigation.navigate('Entry', { id });
    else if (type === 'topic') navigation.navigate('Topic', { id });
    else if (type === 'topicStep' && topicId) navigation.navigate('Topic', { id: topicId });
    else if (type === 'milestone') navigation.navigate('Milestone', { id });
    else if (type === 'skill') navigation.navigate('Skill', { id });
    else if (type === 'assessment') navigation.navigate('AssessmentResult', { id });
    else navigation.navigate('Settings');
  }

  return (
    <ListRow
      icon={CloudAlertIcon}
      tint="workload"
      title={t('sync.refused.title', { count })}
      detail={t('sync.refused.text')}
      onPress={openRecord}
    />
  );
}
