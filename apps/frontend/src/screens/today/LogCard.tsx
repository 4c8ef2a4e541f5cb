import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Wrap } from '../../components/layout';
import { MoodPicker } from '../../components/MoodPicker';
import { Heading } from '../../components/Text';
import { useStartReflection } from '../../hooks/useStartReflection';

export function LogCard(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const reflect = useStartReflection();
  return (
    <Card>
      <Heading>{t('today.question')}</Heading>
      <MoodPicker label={t('today.question')} onPick={(mood) => navigation.navigate('CheckIn', { mood })} />
      <Wrap>
        <Button grow={1} label={t('checkIn.title')} onPress={() => navigation.navigate('CheckIn')} />
        <Button grow={1} look="tinted" label={t('today.reflect')} onPress={reflect} />
      </Wrap>
    </Card>
  );
}
