import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { usePictureScale } from '../../components/Icon';
import { LegalLinks } from '../../components/LegalLinks';
import { FailureNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import type { ScreenProps } from '../../navigation/routes';
import { radius, useTheme } from '../../theme';
import { Cover } from './Cover';

export function SignInScreen({ route, navigation }: ScreenProps<'SignIn'>): ReactNode {
  const { t } = useTranslation();
  const { signIn } = useApp();
  const { cramped } = useTheme();
  const { reason } = route.params;
  const [email, setEmail] = useState('');
  const send = useAction(async () => navigation.navigate('SignInCode', await signIn.sendCode(email)));
  return (
    <Screen>
      <Cover />
      {reason && <Notice text={t(`failure.${reason}`)} />}
      <Field
        label={t('signIn.email')}
        placeholder={cramped ? undefined : t('signIn.emailExample')}
        value={email}
        error={send.failure && t(`failure.${send.failure}`)}
        multiline={false}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onChangeText={setEmail}
        onSubmitEditing={() => send.run()}
      />
      <Button
        label={t(send.failure === 'offline' ? 'common.retry' : 'signIn.send')}
        busy={send.busy}
        onPress={send.run}
      />
      <WithApple />
      <LegalLinks />
    </Screen>
  );
}

function WithApple(): ReactNode {
  const { services, signIn } = useApp();
  const { dark } = useTheme();
  const scale = usePictureScale();
  const action = useAction(signIn.withApple);
  if (!services.apple) return null;
  return (
    <>
      <services.apple.Button
        dark={dark}
        height={50 * scale}
        cornerRadius={radius.button}
        onPress={action.run}
      />
      <FailureNotice failure={action.failure} />
    </>
  );
}
