import { dayOf, type Day } from '@desktide/shared/rules/days';
import type { Step, Topic } from '@desktide/shared/rules/topics';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateSheet } from '../../components/calendar/DateSheet';
import { RowCard, Section } from '../../components/Card';
import { PlusIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { StepTick } from '../../components/topics/StepTick';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useDayName } from '../../hooks/useFormats';
import { space, themedStyles, useTheme } from '../../theme';

export function Steps({ topic }: { topic: Topic }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (topic.steps.length === 0) {
    return (
      <Button
        look="link"
        icon={PlusIcon}
        label={t('practice.form.addStep')}
        onPress={() => navigation.navigate('TopicForm', { editId: topic.id })}
      />
    );
  }
  return (
    <Section title={t('practice.topic.steps')}>
      <RowCard>
        {topic.steps.map((step) => (
          <Row key={step.id} folds gap="none">
            <StepTick topic={topic} step={step} />
            {step.doneAt !== null && <DoneOn step={step} day={dayOf(step.doneAt)} />}
          </Row>
        ))}
      </RowCard>
    </Section>
  );
}

/** The day of a tick. It can be changed, since a step is often ticked some time after it was done. */
function DoneOn({ step, day }: { step: Step; day: Day }): ReactNode {
  const { t } = useTranslation();
  const { topics } = useJournal();
  const { colors } = useTheme();
  const styles = useStyles();
  const [picking, setPicking] = useState(false);
  const redate = useAction((picked: Day) => topics.markStep(step, picked), { toast: true });
  const label = t('practice.topic.doneOn');
  const value = useDayName()(day);
  return (
    <>
      <Tappable
        aria-label={t('common.labelled', { label, value })}
        onPress={() => setPicking(true)}
        style={styles.date}
      >
        <Text size="caption" strong color={colors.accent}>
          {value}
        </Text>
      </Tappable>
      {picking && (
        <DateSheet label={label} value={day} onChange={redate.run} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

const useStyles = themedStyles(({ cramped }) => ({
  date: cramped
    ? { paddingBottom: space.md }
    : { alignItems: 'flex-end', justifyContent: 'center', paddingLeft: space.sm },
}));
