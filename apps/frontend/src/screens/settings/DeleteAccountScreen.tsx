import { foldAccents } from '@desktide/shared/rules/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { ShareIcon, TrashIcon } from '../../components/icons';
import { FailureNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>): ReactNode {
  const { t } = useTranslation();
  const [typed, setTyped] = useState('');
  const remove = useAction(useApp().session.deleteAccount, { once: true });
  const word = t('account.delete.word');
  return (
    <Screen
      header={<Header title={t('account.delete.label')} />}
      footer={
        <>
          <FailureNotice failure={remove.failure} />
          <Button
            look="danger"
            label={t('account.delete.confirm')}
            disabled={foldAccents(typed.trim()) !== foldAccents(word)}
            busy={remove.busy}
            onPress={remove.run}
          />
        </>
      }
    >
      <Card>
        <IconTile glyph={TrashIcon} tint="danger" size={44} />
        <Heading>{t('account.delete.title')}</Heading>
        <Text>{t('account.delete.text')}</Text>
        <Button
          look="link"
          icon={ShareIcon}
          label={t('account.delete.export')}
          onPress={() => navigation.navigate('Export')}
        />
      </Card>
      <Notice tint="workload" text={t('account.delete.subscription')} />
      <Field
        label={t('account.delete.type', { word })}
        value={typed}
        multiline={false}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        onChangeText={setTyped}
      />
    </Screen>
  );
}
