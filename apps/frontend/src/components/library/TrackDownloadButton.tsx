import type { LocalizedItem } from '@desktide/shared/rules/library';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Circle, Svg } from 'react-native-svg';
import { useApp, useJournal } from '../../hooks/useApp';
import { useRemoveDownload, useTransfer } from '../../hooks/useDownload';
import { TOUCH } from '../../theme';
import { ON_COVER } from '../../theme/colors';
import { Icon } from '../Icon';
import { CheckIcon, DownloadIcon, RefreshCwIcon, SquareIcon } from '../icons';
import { Tappable } from '../Tappable';
import { CoverBadge } from './CoverBadge';

const RING_RADIUS = 15;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;

/** One button over a track's cover that starts, cancels, retries or removes its download. */
export function TrackDownloadButton({ track, size }: { track: LocalizedItem; size: number }): ReactNode {
  const { t } = useTranslation();
  const { toasts } = useApp();
  const { downloads } = useJournal();
  const transfer = useTransfer(track);
  const handleRemove = useRemoveDownload(track);
  const isRunning = transfer?.status === 'running';

  async function handleStart(): Promise<void> {
    await downloads.start(track);
    const result = downloads.transfers.getState()[track.fileKey];
    if (result?.status === 'failed') toasts.show(t(`failure.${result.failure}`), 'problem');
  }

  const { glyph, label, onPress } = {
    absent: { glyph: DownloadIcon, label: t('library.download.start'), onPress: handleStart },
    running: {
      glyph: SquareIcon,
      label: t('library.download.cancel'),
      onPress: () => downloads.cancel(track),
    },
    failed: { glyph: RefreshCwIcon, label: t('library.download.retry'), onPress: handleStart },
    stored: { glyph: CheckIcon, label: t('library.download.remove'), onPress: handleRemove },
  }[transfer?.status ?? (track.localPath === null ? 'absent' : 'stored')];

  return (
    <Tappable
      aria-label={t('common.labelled', { label, value: track.title })}
      onPress={onPress}
      style={styles.button}
    >
      <CoverBadge size={size}>
        {isRunning && <ProgressRing percent={transfer.percent} />}
        <Icon
          glyph={glyph}
          size={size * (isRunning ? 0.36 : 0.48)}
          color={ON_COVER.ink}
          isFilled={isRunning}
          fixed
        />
      </CoverBadge>
    </Tappable>
  );
}

function ProgressRing({ percent }: { percent: number }): ReactNode {
  const ring = { cx: 16, cy: 16, r: RING_RADIUS, fill: 'none', stroke: ON_COVER.ink, strokeWidth: 2 };
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%" viewBox="0 0 32 32">
        <Circle {...ring} opacity={0.35} />
        <Circle
          {...ring}
          strokeDasharray={[(RING_LENGTH * percent) / 100, RING_LENGTH]}
          transform="rotate(-90 16 16)"
        />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  button: { width: TOUCH, height: TOUCH, alignItems: 'center', justifyContent: 'center' },
});
