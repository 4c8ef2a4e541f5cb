import { dayOf } from '@desktide/shared/rules/days';
import { nearestMood } from '@desktide/shared/rules/moods';
import type { Entry } from '@desktide/shared/schemas/records';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../hooks/useFormats';
import { entryTitle } from '../i18n/entryWords';
import { useTheme } from '../theme';
import { Card } from './Card';
import { IconTile, usePictureScale } from './Icon';
import { NotebookPenIcon } from './icons';
import { Row, Stack, Wrap } from './layout';
import { MoodFace } from './MoodFace';
import { TagPills } from './tags';
import { Text } from './Text';

/** An entry's mood, or a notebook for a reflection that has none. */
export function EntryMark({ entry, size = 36 }: { entry: Entry; size?: number }): ReactNode {
  const { t } = useTranslation();
  const scale = usePictureScale();
  if (entry.mood === null) return <IconTile glyph={NotebookPenIcon} size={size} />;
  const mood = nearestMood(entry.mood);
  return <MoodFace mood={mood} size={Math.round(size * scale)} label={t(`moods.${mood}`)} />;
}

/** The time an entry was written, unless that was on another day than the one it is about. */
export function useEntryTime({ createdAt, occurredOn }: Entry): string | null {
  const formats = useFormats();
  return dayOf(createdAt) === occurredOn ? formats.time(createdAt) : null;
}

interface Props {
  entry: Entry;
  /** In place of the time, in a list that is not grouped by day. */
  when?: string;
  /** In place of the preview and the tags. */
  children?: ReactNode;
}

export function EntryCard({ entry, when, children }: Props): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { cramped } = useTheme();
  const time = useEntryTime(entry);
  const preview = entry.takeaway ?? entry.note;
  const stamp = (
    <Text size="caption" quiet style={!cramped && styles.stamp}>
      {when ?? time}
    </Text>
  );
  return (
    <Card onPress={() => navigation.navigate('Entry', { id: entry.id })}>
      <Row folds top>
        <Row style={styles.apart}>
          <EntryMark entry={entry} />
          {cramped && stamp}
        </Row>
        <Stack gap="xs" fill style={styles.words}>
          <Row top gap="sm" style={styles.apart}>
            <Text strong>{entryTitle(t, entry)}</Text>
            {!cramped && stamp}
          </Row>
          {children ?? (
            <>
              {preview !== null && (
                <Text size="small" quiet numberOfLines={3}>
                  {preview}
                </Text>
              )}
              {entry.tags.length > 0 && (
                <Wrap gap="xs" style={styles.tags}>
                  <TagPills tags={entry.tags} />
                </Wrap>
              )}
            </>
          )}
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  apart: { justifyContent: 'space-between' },
  words: { alignSelf: 'stretch', justifyContent: 'center' },
  stamp: { flexShrink: 0, paddingTop: 3 },
  tags: { marginTop: 2 },
});
