import { USUAL_REMINDER_TIME } from '@desktide/shared/rules/reminders';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Arrive } from '../../components/Arrive';
import { Button } from '../../components/Button';
import { Stack, Wrap } from '../../components/layout';
import { FailureNotice } from '../../components/Notice';
import { Progress } from '../../components/Progress';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useBackButton } from '../../hooks/useBackButton';
import { useLanguage } from '../../hooks/useFormats';
import { space } from '../../theme';
import { PrivacyCard, PurposeCard, ReminderCard } from './cards';

const CARDS = 3;

export function OnboardingScreen(): ReactNode {
  const { t } = useTranslation();
  const { preferences, reminders, sync } = useJournal();
  const language = useLanguage();
  const [card, setCard] = useState(1);
  const [time, setTime] = useState(USUAL_REMINDER_TIME);
  const finish = useAction(
    async (reminderTime: string | null) => {
      await reminders.setTime(reminderTime);
      await preferences.set({ language, onboarded: true });
    },
    { once: true },
  );
  const back = (): void => setCard(card - 1);
  useBackButton(card > 1, back);
  // Another phone may have been through these cards since this one signed in.
  useEffect(() => sync.wake(), [sync]);

  return (
    <Screen
      key={card}
      footer={
        <>
          <FailureNotice failure={finish.failure} />
          {card < CARDS ? (
            <Wrap>
              {card > 1 && <Button grow={1} look="tinted" label={t('common.back')} onPress={back} />}
              <Button grow={4} label={t('common.next')} onPress={() => setCard(card + 1)} />
            </Wrap>
          ) : (
            <Wrap>
              <Button
                grow={1}
                look="tinted"
                label={t('onboarding.reminder.skip')}
                onPress={() => finish.run(null)}
              />
              <Button
                grow={4}
                label={t('onboarding.reminder.accept')}
                busy={finish.busy}
                onPress={() => finish.run(time)}
              />
            </Wrap>
          )}
        </>
      }
    >
      <Stack style={styles.progress}>
        <Progress stepped label={t('onboarding.card', { card, total: CARDS })} done={card} total={CARDS} />
      </Stack>
      <Arrive style={styles.card}>
        {card === 1 && <PurposeCard />}
        {card === 2 && <PrivacyCard />}
        {card === 3 && <ReminderCard time={time} onChange={setTime} />}
      </Arrive>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { marginTop: space.md },
  card: { flexGrow: 1, gap: space.md },
});
