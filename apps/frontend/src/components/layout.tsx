import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';
import { useTheme } from '../theme';
import { space, type Space } from '../theme/metrics';

interface Props extends ViewProps {
  gap?: Space | 'none';
  /** Takes the room that its row has left. */
  fill?: boolean;
}

export function Stack({ gap = 'md', fill, style, ...props }: Props): ReactNode {
  return <View style={[gap !== 'none' && { gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

/** Things side by side. With `folds`, they go one under another when large text leaves no room. */
export function Row({ folds, top, style, ...props }: Props & { folds?: boolean; top?: boolean }): ReactNode {
  const { cramped } = useTheme();
  return <Stack style={[!(folds && cramped) && [styles.row, top && styles.top], style]} {...props} />;
}

/** Things that flow on to further lines. With `apart`, two of them take the two ends of a line. */
export function Wrap({ gap = 'sm', apart, style, ...props }: Props & { apart?: boolean }): ReactNode {
  return <Stack gap={gap} style={[styles.row, styles.wrap, apart && styles.apart, style]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flexGrow: 1, flexShrink: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap', maxWidth: '100%' },
  apart: { justifyContent: 'space-between' },
});
