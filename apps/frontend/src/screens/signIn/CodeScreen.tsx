import { parseCodeInput } from '@desktide/shared/rules/signInCode';
import { CODE_LENGTH, CODE_MINUTES } from '@desktide/shared/schemas/auth';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { IconTile } from '../../components/Icon';
import { MailIcon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { formatEmail } from '../../i18n/formats';
import type { SentCode } from '../../stores/signIn';
import type { ScreenProps } from '../../navigation/routes';
import { space, themedStyles, useTheme } from '../../theme';
import { typeStyle } from '../../theme/typography';

/** In a shorter window the icon would push the field behind the keyboard. */
const MIN_HEIGHT_FOR_ICON = 840;

export function CodeScreen({ route, navigation }: ScreenProps<'SignInCode'>): ReactNode {
  // A new code starts the form afresh.
  return <CodeForm key={route.params.resendAt} {...route.params} onResent={navigation.setParams} />;
}

function CodeForm({ email, resendAt, onResent }: SentCode & { onResent(sent: SentCode): void }): ReactNode {
  const { t } = useTranslation();
  const { signIn, toasts } = useApp();
  const { cramped } = useTheme();
  const { height } = useWindowDimensions();
  const styles = useStyles();
  const [code, setCode] = useState('');
  const seconds = useSecondsUntil(resendAt);
  const verify = useAction(async (digits: string) => {
    if (digits.length === CODE_LENGTH) await signIn.withCode(email, digits);
  });
  const resend = useAction(async () => {
    onResent(await signIn.sendCode(email));
    toasts.show(t('signIn.code.resent'));
  });

  function handleChangeText(inputText: string): void {
    const digits = parseCodeInput(inputText, code);
    setCode(digits);
    if (digits !== code) verify.run(digits);
  }

  return (
    <Screen
      header={<Header title={t('signIn.submit')} />}
      footer={
        <Button
          label={t(verify.failure === 'offline' ? 'common.retry' : 'signIn.submit')}
          disabled={code.length < CODE_LENGTH}
          busy={verify.busy && code.length === CODE_LENGTH}
          onPress={() => verify.run(code)}
        />
      }
    >
      {!cramped && height >= MIN_HEIGHT_FOR_ICON && (
        <Stack style={styles.icon}>
          <IconTile glyph={MailIcon} size={56} />
        </Stack>
      )}
      <Stack gap="xs">
        <Heading size="title" centred>
          {t('signIn.code.title')}
        </Heading>
        <Text quiet centred>
          {t('signIn.code.sent', { length: CODE_LENGTH })}
        </Text>
        <Text strong centred>
          {formatEmail(email)}
        </Text>
      </Stack>
      <Field
        label={t('signIn.code.label')}
        value={code}
        error={verify.failure && t(`failure.${verify.failure}`)}
        autoFocus
        multiline={false}
        inputMode="numeric"
        autoComplete="one-time-code"
        style={styles.code}
        onChangeText={handleChangeText}
        onSubmitEditing={() => verify.run(code)}
      />
      <Text size="small" quiet style={styles.hint}>
        {t('signIn.code.hint', { minutes: CODE_MINUTES })}
      </Text>
      {seconds > 0 ? (
        <Text size="small" strong quiet style={styles.hint}>
          {t('signIn.code.resendIn', { seconds })}
        </Text>
      ) : (
        <Button look="link" label={t('signIn.code.resend')} busy={resend.busy} onPress={resend.run} />
      )}
      <FailureNotice failure={resend.failure} />
    </Screen>
  );
}

/** Reads the clock at each tick, since timers stop while the user is in their mail app. */
function useSecondsUntil(time: number): number {
  const { now } = useApp().services;
  const [current, setCurrent] = useState(now);
  const waiting = current < time;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(() => setCurrent(now()), 1000);
    return () => clearInterval(timer);
  }, [waiting, now]);
  return Math.ceil((time - current) / 1000);
}

const useStyles = themedStyles(({ scale, cramped, gutter }) => ({
  icon: { alignItems: 'center', marginTop: space.sm },
  code: {
    ...typeStyle('title', scale, true),
    paddingHorizontal: gutter,
    textAlign: 'center',
    letterSpacing: cramped ? 0 : space.md,
  },
  hint: { paddingHorizontal: space.xs },
}));
