import { fitsLimit } from '@desktide/shared/rules/text';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { Entry } from '@desktide/shared/schemas/records';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../hooks/useAction';
import { useJournal } from '../hooks/useApp';
import { useSaved } from '../hooks/useSaved';
import { Button } from './Button';
import { Field } from './Field';
import { Wrap } from './layout';
import { FailureNotice } from './Notice';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Marks a takeaway as tried, with a line on how it went. */
export function TriedSheet({ reflection, onClose }: { reflection: Entry; onClose(): void }): ReactNode {
  const { t } = useTranslation();
  const { entries } = useJournal();
  const saved = useSaved();
  const stored = reflection.followUp?.note ?? '';
  const [note, setNote] = useState(stored);
  const save = useAction(
    async () => {
      await entries.followUp(reflection.id, 'tried', note);
      saved();
      onClose();
    },
    { once: true },
  );

  return (
    <Sheet title={t('takeaway.howItWent')} holdsTyping={note !== stored} onClose={onClose}>
      <Text quiet>{reflection.takeaway}</Text>
      <Field
        label={t('takeaway.noteLabel')}
        limit={TEXT_LIMITS.followUpNote}
        value={note}
        onChangeText={setNote}
      />
      <FailureNotice failure={save.failure} />
      <Wrap>
        <Button grow={1} look="tinted" label={t('common.cancel')} onPress={onClose} />
        <Button
          grow={3}
          label={t('common.save')}
          disabled={!fitsLimit(note, TEXT_LIMITS.followUpNote)}
          busy={save.busy}
          onPress={save.run}
        />
      </Wrap>
    </Sheet>
  );
}
