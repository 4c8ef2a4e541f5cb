import { editsOf, type EntryForm } from '@desktide/shared/rules/forms';
import type { Entry } from '@desktide/shared/schemas/records';
import { useNavigation } from '@react-navigation/native';
import { useAction, type Action } from './useAction';
import { useJournal } from './useApp';
import { useLeaveGuard } from './useLeaveGuard';
import { useSaved } from './useSaved';

export interface SaveEntryOptions {
  form: EntryForm;
  /** The entry being edited, or null for a new one. */
  original: Entry | null;
  /** A new entry can be left at any time, unless its draft could not be kept. */
  draftFailed: boolean;
  onSaved(): void;
}

/** Saves a check-in or a reflection exactly once, and guards what is not saved yet. */
export function useSaveEntry({ form, original, draftFailed, onSaved }: SaveEntryOptions): Action<[]> {
  const navigation = useNavigation();
  const { entries } = useJournal();
  const saved = useSaved();
  const release = useLeaveGuard(original ? Object.keys(editsOf(form, original)).length > 0 : draftFailed);
  return useAction(
    async () => {
      await (original ? entries.edit(form, original) : entries.add(form));
      release();
      saved(form.occurredOn === original?.occurredOn ? undefined : form.occurredOn);
      if (navigation.isFocused()) onSaved();
    },
    { once: true },
  );
}
