import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDayName } from '../../hooks/useFormats';
import { Chip } from '../Chip';
import { CalendarIcon } from '../icons';
import { DateSheet, type DateChoice } from './DateSheet';

/** Shows a date, and opens the picker for it. */
export function DateChip(choice: DateChoice): ReactNode {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const name = useDayName()(choice.value);
  return (
    <>
      <Chip
        role="button"
        icon={CalendarIcon}
        label={name}
        aria-label={t('common.labelled', { label: choice.label, value: name })}
        onPress={() => setOpen(true)}
      />
      {open && <DateSheet {...choice} onClose={() => setOpen(false)} />}
    </>
  );
}
