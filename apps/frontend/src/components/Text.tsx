import type { ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { useTheme } from '../theme';
import { typeStyle, type TextSize } from '../theme/typography';

export interface TextProps extends NativeTextProps {
  size?: TextSize;
  strong?: boolean;
  quiet?: boolean;
  centred?: boolean;
  color?: string;
  /** Only for the header and the tab bar. Everything else grows without a cap. */
  maxScale?: number;
}

/**
 * All text goes through here. It applies the system's text size itself, so that one set of rules serves
 * phones and browsers, and a change of size lays the screen out again at once.
 */
export function Text({
  size = 'body',
  strong = size === 'title' || size === 'heading',
  quiet,
  centred,
  color,
  maxScale = Infinity,
  style,
  ...props
}: TextProps): ReactNode {
  const { colors, scale } = useTheme();
  return (
    <NativeText
      allowFontScaling={false}
      style={[
        styles.text,
        centred && styles.centred,
        typeStyle(size, Math.min(scale, maxScale), strong),
        { color: color ?? (quiet ? colors.secondary : colors.text) },
        style,
      ]}
      {...props}
    />
  );
}

/** A run of text inside a `Text`, whose size and colour it inherits. */
export const TextSpan = NativeText;

export function Heading(props: TextProps): ReactNode {
  return <Text role="heading" size="heading" strong {...props} />;
}

const styles = StyleSheet.create({
  // On a phone, text in a row overflows unless it may shrink.
  text: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
  centred: { textAlign: 'center' },
});
