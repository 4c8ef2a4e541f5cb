import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard } from '../../components/Card';
import { FileUserIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';

export function ReaderRow(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <RowCard>
      <ListRow
        icon={FileUserIcon}
        title={t('reader.title')}
        detail={t('reader.invitation')}
        onPress={() => navigation.navigate('Documents')}
      />
    </RowCard>
  );
}
