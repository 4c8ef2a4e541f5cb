import { isQuestion, QUESTION_CHOICES } from '@desktide/shared/content/questions';
import type { EntryForm } from '@desktide/shared/rules/forms';
import { questionAfter, questionOfDay } from '@desktide/shared/rules/questions';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { LiveText } from '../../components/announcedText';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { RefreshCwIcon } from '../../components/icons';
import { Stack, Wrap } from '../../components/layout';
import { space } from '../../theme';

interface Props {
  form: EntryForm;
  onChange(answer: Pick<EntryForm, 'questionId' | 'choice'>): void;
}

export function QuestionPicker({ form, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const questionId = isQuestion(form.questionId) ? form.questionId : questionOfDay(form.occurredOn);
  const question = t(`checkIn.questions.${questionId}`);
  return (
    <Stack gap="xs">
      <LiveText role="heading" size="heading" style={styles.question}>
        {question}
      </LiveText>
      <Wrap role="radiogroup" aria-label={question}>
        {QUESTION_CHOICES[questionId].map((choice) => (
          <Chip
            key={choice}
            label={t(`checkIn.choices.${choice}`)}
            chosen={choice === form.choice}
            onPress={() => onChange({ questionId, choice: choice === form.choice ? null : choice })}
          />
        ))}
      </Wrap>
      <Button
        look="link"
        icon={RefreshCwIcon}
        label={t('checkIn.anotherQuestion')}
        onPress={() => onChange({ questionId: questionAfter(questionId), choice: null })}
      />
    </Stack>
  );
}

const styles = StyleSheet.create({ question: { marginVertical: space.sm } });
