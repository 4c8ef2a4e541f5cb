import { nearestMood } from '@desktide/shared/rules/moods';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormats } from '../hooks/useFormats';
import { useTheme } from '../theme';
import { usePictureScale } from './Icon';
import { Row, Stack } from './layout';
import { MoodFace } from './MoodFace';
import { Text } from './Text';

/** An average mood, as a face and a number, and what it is the average of. */
export function MoodFigure({ mood, caption }: { mood: number; caption: string }): ReactNode {
  const { t } = useTranslation();
  const { wordsOnly } = useTheme();
  const formats = useFormats();
  const size = Math.round(34 * usePictureScale());
  const nearest = nearestMood(mood);
  const face = <MoodFace mood={nearest} size={size} label={t(`moods.${nearest}`)} />;
  return (
    <Row gap="sm" fill>
      {!wordsOnly && face}
      <Stack gap="none" style={styles.text}>
        <Row>
          {wordsOnly && face}
          <Text strong>{formats.score(mood)}</Text>
        </Row>
        <Text size="caption" quiet>
          {caption}
        </Text>
      </Stack>
    </Row>
  );
}

const styles = StyleSheet.create({ text: { flexShrink: 1 } });
