import type { DayMood } from '@desktide/shared/rules/moods';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { MoodFigure } from '../../components/MoodFigure';
import { useDayName } from '../../hooks/useFormats';

const SHOWN_AT_FIRST = 3;

/** The chart as text, latest day first, for when the text is too large for a chart to keep up. */
export function MoodList({ moods }: { moods: DayMood[] }): ReactNode {
  const { t } = useTranslation();
  const dayName = useDayName();
  const [whole, setWhole] = useState(false);
  return (
    <>
      {moods
        .slice(whole ? 0 : -SHOWN_AT_FIRST)
        .reverse()
        .map(({ day, mood }) => (
          <MoodFigure key={day} mood={mood} caption={dayName(day)} />
        ))}
      {moods.length > SHOWN_AT_FIRST && (
        <Button
          look="link"
          label={t(whole ? 'insights.mood.showFewer' : 'insights.mood.showAll')}
          onPress={() => setWhole(!whole)}
        />
      )}
    </>
  );
}
