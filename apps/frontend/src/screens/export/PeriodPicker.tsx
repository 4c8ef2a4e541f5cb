import { periodStart, type ExportChoice } from '@desktide/shared/rules/timeline';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DateChip } from '../../components/calendar/DateChip';
import type { DateChoice } from '../../components/calendar/DateSheet';
import { Section } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Row, Wrap } from '../../components/layout';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';
import { useToday } from '../../hooks/useWatched';

const PRESETS = [3, 6, 12, 'all'] as const;

export type Period = Omit<ExportChoice, 'purpose'>;

export function PeriodPicker({
  value,
  onChange,
}: {
  value: Period;
  onChange(period: Period): void;
}): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const beginning = useQuery(useJournal().exporter.firstDay) ?? today;
  const { first = beginning, last = today } = value;
  return (
    <Section title={t('exporting.period')}>
      <Wrap role="radiogroup" aria-label={t('exporting.period')}>
        {PRESETS.map((preset) => {
          const period = preset === 'all' ? {} : { first: periodStart(today, preset), last: today };
          return (
            <Chip
              key={preset}
              label={t(`exporting.periods.${preset}`)}
              chosen={period.first === value.first && period.last === value.last}
              onPress={() => onChange(period)}
            />
          );
        })}
      </Wrap>
      {/* An end that is moved past the other takes it along. */}
      <Row folds top>
        <End
          label={t('exporting.from')}
          value={first}
          onChange={(day) => onChange({ first: day, last: day > last ? day : last })}
        />
        <End
          label={t('exporting.to')}
          value={last}
          onChange={(day) => onChange({ first: day < first ? day : first, last: day })}
        />
      </Row>
    </Section>
  );
}

function End(choice: DateChoice): ReactNode {
  return (
    <Section title={choice.label}>
      <Wrap>
        <DateChip years {...choice} />
      </Wrap>
    </Section>
  );
}
