import { canSaveCheckIn, type EntryForm } from '@desktide/shared/rules/forms';
import { isBlank } from '@desktide/shared/rules/text';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { DateChip } from '../../components/calendar/DateChip';
import { Card } from '../../components/Card';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { XIcon } from '../../components/icons';
import { Stack, Wrap } from '../../components/layout';
import { LiveTags } from '../../components/LiveTags';
import { MoodPicker } from '../../components/MoodPicker';
import { FailureNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Heading, Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { useDraft } from '../../hooks/useDraft';
import { useSaveEntry, type SaveEntryOptions } from '../../hooks/useSaveEntry';
import { QuestionPicker } from './QuestionPicker';

export function CheckInForm({ initial, editing }: { initial: EntryForm; editing: boolean }): ReactNode {
  const { t } = useTranslation();
  const draft = useDraft(useJournal().entries.noteDraft);
  const [form, setForm] = useState(initial);
  const [restored, setRestored] = useState(!editing && initial.note !== null);

  function change(fields: Partial<EntryForm>): void {
    setForm((current) => ({ ...current, ...fields }));
  }

  function changeNote(note: string): void {
    change({ note });
    if (note === '') setRestored(false);
    if (!editing) draft.keep(isBlank(note) ? null : { id: form.id, note });
  }

  return (
    <Screen
      header={<Header closes title={t('checkIn.title')} />}
      footer={
        <SaveFooter form={form} original={editing ? initial : null} draftFailed={draft.state === 'failed'} />
      }
    >
      {restored && <RestoredNote note={initial.note ?? ''} onClear={() => changeNote('')} />}
      <Wrap apart>
        <Heading>{t('checkIn.mood')}</Heading>
        <DateChip
          label={t('common.date')}
          value={form.occurredOn}
          onChange={(occurredOn) => change({ occurredOn })}
        />
      </Wrap>
      <MoodPicker label={t('checkIn.mood')} value={form.mood} onPick={(mood) => change({ mood })} />
      <QuestionPicker form={form} onChange={change} />
      <Field
        label={t('checkIn.note')}
        placeholder={t('checkIn.notePlaceholder')}
        limit={TEXT_LIMITS.note}
        value={form.note ?? ''}
        onChangeText={changeNote}
        aside={<LiveTags text={form.note ?? ''} removed={form.tagsRemoved} />}
      />
    </Screen>
  );
}

/** Holds the state of the save, so that a tap on Save does not render the whole form again. */
function SaveFooter(props: Omit<SaveEntryOptions, 'onSaved'>): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const save = useSaveEntry({ ...props, onSaved: () => navigation.goBack() });
  return (
    <>
      <FailureNotice failure={save.failure} />
      <Button
        label={t('common.save')}
        disabled={!canSaveCheckIn(props.form)}
        busy={save.busy}
        onPress={save.run}
      />
    </>
  );
}

/** Stands at the top of the form, because large text can put the note's field below the first screen. */
function RestoredNote({ note, onClear }: { note: string; onClear(): void }): ReactNode {
  const { t } = useTranslation();
  return (
    <Card>
      <Stack gap="none">
        <Wrap apart gap="xs">
          <Text size="small" quiet>
            {t('checkIn.restored')}
          </Text>
          <Button look="link" icon={XIcon} label={t('checkIn.clearNote')} onPress={onClear} />
        </Wrap>
        <Text numberOfLines={2}>{note}</Text>
      </Stack>
    </Card>
  );
}
