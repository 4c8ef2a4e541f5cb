import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section } from '../../components/Card';
import { ShareIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';

export function ExportSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Section title={t('exporting.section')}>
      <RowCard>
        <ListRow
          icon={ShareIcon}
          title={t('exporting.row')}
          detail={t('exporting.rowDetail')}
          onPress={() => navigation.navigate('Export')}
        />
      </RowCard>
    </Section>
  );
}
