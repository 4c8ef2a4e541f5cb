import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent, type GestureResponderEvent } from 'react-native';
import { useStore } from 'zustand';
import { Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { useJournal } from '../../hooks/useApp';
import { formatPlaybackTime } from '../../i18n/playbackTime';
import { radius, themedStyles, TOUCH } from '../../theme';

const SCREEN_READER_STEP_SEC = 15;
const THUMB_SIZE = 14;

export function SeekBar({ durationSec }: { durationSec: number }): ReactNode {
  const { t } = useTranslation();
  const { player } = useJournal();
  const styles = useStyles();
  const playbackSec = useStore(player.state, (state) => Math.floor(state.positionSec));
  const [dragSec, setDragSec] = useState<number | null>(null);
  const frame = useRef({ pageX: 0, width: 1 });
  const positionSec = Math.min(dragSec ?? playbackSec, durationSec);
  const position = formatPlaybackTime(positionSec);
  const duration = formatPlaybackTime(durationSec);

  function getTouchSec({ nativeEvent }: GestureResponderEvent): number {
    const ratio = (nativeEvent.pageX - frame.current.pageX) / frame.current.width;
    return Math.round(Math.max(0, Math.min(1, ratio)) * durationSec);
  }

  function handleGrant(event: GestureResponderEvent): boolean {
    // `locationX` is unreliable once the touch leaves the view, so later events use `pageX`.
    frame.current.pageX = event.nativeEvent.pageX - event.nativeEvent.locationX;
    setDragSec(getTouchSec(event));
    // Returning true stops Android's scroll view from taking over the gesture.
    return true;
  }

  function handleRelease(event: GestureResponderEvent): void {
    player.seek(getTouchSec(event));
    setDragSec(null);
  }

  function handleAccessibilityAction({ nativeEvent }: AccessibilityActionEvent): void {
    const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
    player.seek(positionSec + direction * SCREEN_READER_STEP_SEC);
  }

  return (
    <View>
      <View
        accessible
        accessibilityRole="adjustable"
        aria-label={t('player.position')}
        aria-valuemin={0}
        aria-valuemax={durationSec}
        aria-valuenow={positionSec}
        aria-valuetext={t('player.positionValue', { position, duration })}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={handleAccessibilityAction}
        onLayout={({ nativeEvent }) => (frame.current.width = nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={handleGrant}
        onResponderMove={(event) => setDragSec(getTouchSec(event))}
        onResponderRelease={handleRelease}
        onResponderTerminate={() => setDragSec(null)}
        style={styles.target}
      >
        <View style={styles.track}>
          <View style={[styles.played, { flex: positionSec }]} />
          <View style={[styles.thumb, dragSec !== null && styles.draggedThumb]} />
          <View style={{ flex: durationSec - positionSec }} />
        </View>
      </View>
      <Wrap apart aria-hidden style={styles.times}>
        <Text size="caption" quiet>
          {position}
        </Text>
        <Text size="caption" quiet>
          {duration}
        </Text>
      </Wrap>
    </View>
  );
}

const useStyles = themedStyles(({ colors }) => ({
  target: { height: TOUCH, justifyContent: 'center' },
  track: {
    flexDirection: 'row',
    alignItems: 'center',
    height: 4,
    borderRadius: radius.round,
    backgroundColor: colors.line,
    pointerEvents: 'none',
  },
  played: { height: 4, borderRadius: radius.round, backgroundColor: colors.accent },
  thumb: {
    width: THUMB_SIZE,
    height: THUMB_SIZE,
    marginHorizontal: -THUMB_SIZE / 2,
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
  draggedThumb: { transform: [{ scale: 1.4 }] },
  times: { marginTop: -10, pointerEvents: 'none' },
}));
