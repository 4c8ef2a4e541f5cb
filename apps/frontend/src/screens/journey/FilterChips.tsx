import { TIMELINE_FILTERS, type TimelineFilter } from '@desktide/shared/rules/timeline';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { ListFilterIcon } from '../../components/icons';
import { Wrap } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { useTheme } from '../../theme';

interface Props {
  value: TimelineFilter;
  onChange(filter: TimelineFilter): void;
}

/** With large text the chips would push the timeline off the screen, so they move into a dialog. */
export function FilterChips({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  const [open, setOpen] = useState(false);

  function choose(filter: TimelineFilter): void {
    onChange(filter);
    setOpen(false);
  }

  const chips = (
    <Wrap role="radiogroup" aria-label={t('journey.show')}>
      {TIMELINE_FILTERS.map((filter) => (
        <Chip
          key={filter}
          label={t(`journey.filters.${filter}`)}
          chosen={filter === value}
          onPress={() => choose(filter)}
        />
      ))}
    </Wrap>
  );
  if (!cramped && !open) return chips;
  return (
    <Wrap>
      <Chip
        role="button"
        icon={ListFilterIcon}
        label={t('common.labelled', { label: t('journey.show'), value: t(`journey.filters.${value}`) })}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('journey.show')} onClose={() => setOpen(false)}>
          {chips}
          <Button look="tinted" label={t('common.cancel')} onPress={() => setOpen(false)} />
        </Sheet>
      )}
    </Wrap>
  );
}
