import type { ReadyMade } from '@desktide/shared/content/catalogue/topics';
import { isBlank } from '@desktide/shared/rules/text';
import { fitsLimits, isChanged, MOST_STEPS, type TopicForm } from '@desktide/shared/rules/topicForm';
import type { Topic } from '@desktide/shared/rules/topics';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { FailureNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { SuggestedTopics } from '../../components/topics/SuggestedTopics';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useSaved } from '../../hooks/useSaved';
import { CataloguePicker } from './CataloguePicker';
import { StepsEditor } from './StepsEditor';
import { SuggestStepsButton } from './SuggestStepsButton';

interface Props {
  header: ReactNode;
  initial: TopicForm;
  /** The topic being edited, or null for a new one. */
  original: Topic | null;
}

export function TopicEditor({ header, initial, original }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { topics } = useJournal();
  const saved = useSaved();
  const scroller = useRef<ScrollView>(null);
  const [form, setForm] = useState(initial);
  const [nameAsked, setNameAsked] = useState(false);
  const release = useLeaveGuard(isChanged(form, initial));
  const unnamed = isBlank(form.name);

  const save = useAction(
    async () => {
      await topics.save(form, original);
      release();
      saved();
      if (!navigation.isFocused()) return;
      navigation.dispatch(original ? StackActions.pop() : StackActions.replace('Topic', { id: form.id }));
    },
    { once: true },
  );

  function askForName(): void {
    setNameAsked(true);
    scroller.current?.scrollTo({ y: 0, animated: false });
  }

  const fill = (choice: ReadyMade): void => setForm(topics.fill(form, choice));

  return (
    <Screen
      ref={scroller}
      header={header}
      footer={
        <>
          <FailureNotice failure={save.failure} />
          <Button
            label={t('common.save')}
            disabled={!fitsLimits(form)}
            busy={save.busy}
            onPress={unnamed ? askForName : save.run}
          />
        </>
      }
    >
      <Field
        label={t('practice.form.name')}
        placeholder={t('practice.form.namePlaceholder')}
        limit={TEXT_LIMITS.topicName}
        error={nameAsked && unnamed ? t('practice.form.nameMissing') : null}
        value={form.name}
        onChangeText={(name) => setForm({ ...form, name })}
      />
      {!original && !form.catalogueId && <SuggestedTopics onPick={fill} />}
      {!original && <CataloguePicker onPick={fill} />}
      {form.steps.length < MOST_STEPS && (
        <SuggestStepsButton
          topicName={form.name}
          onNameMissing={askForName}
          // The updater form preserves edits made while the request was in flight.
          onSuggest={(steps) => setForm((current) => topics.addSuggestedSteps(current, steps))}
        />
      )}
      <StepsEditor steps={form.steps} onChange={(steps) => setForm({ ...form, steps })} />
    </Screen>
  );
}
