import { countCharacters } from '@desktide/shared/rules/text';
import { useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, TextInput, View, type TextInputProps, type TextStyle } from 'react-native';
import { useFormats } from '../hooks/useFormats';
import { radius, space, themedStyles, useTheme } from '../theme';
import { typeStyle } from '../theme/typography';
import { ErrorText } from './announcedText';
import { Stack, Wrap } from './layout';
import { Text } from './Text';

export interface InputProps extends Omit<TextInputProps, 'maxLength'> {
  value: string;
  /** Makes it an area of at least this many lines, where Return starts a new one. */
  lines?: number;
  ref?: Ref<TextInput>;
}

/** A phone's input grows with its text; a browser's must be told to. The frame shows the focus. */
const BROWSER_STYLE = Platform.select({
  web: { fieldSizing: 'content', outlineStyle: 'solid', outlineWidth: 0 } as TextStyle,
});

/** A bare text input. It wraps and grows unless `multiline` is false, which autofill needs. */
export function Input({ lines, style, ...props }: InputProps): ReactNode {
  const { colors, scale, dark, cramped } = useTheme();
  const type = typeStyle('body', scale);
  const leastLines = cramped ? Math.min(lines ?? 1, 2) : (lines ?? 1);
  return (
    <TextInput
      multiline
      scrollEnabled={false}
      blurOnSubmit={!lines}
      returnKeyType={lines ? undefined : 'done'}
      allowFontScaling={false}
      keyboardAppearance={dark ? 'dark' : 'light'}
      placeholderTextColor={colors.secondary}
      cursorColor={colors.accent}
      style={[
        type,
        BROWSER_STYLE,
        {
          color: colors.text,
          minHeight: leastLines * type.lineHeight + 2 * space.md,
          paddingVertical: space.md,
          verticalAlign: 'top',
        },
        style,
      ]}
      {...props}
    />
  );
}

interface FieldProps extends InputProps {
  label: string;
  /** For a field whose question stands right above it. */
  hideLabel?: boolean;
  /** Shows a count, and by how much the text is over. The text itself is never cut. */
  limit?: number;
  error?: string | null;
  /** Shown inside the frame, beside the count. */
  aside?: ReactNode;
}

export function Field({
  label,
  hideLabel,
  limit,
  error,
  aside,
  onFocus,
  onBlur,
  ...input
}: FieldProps): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formats = useFormats();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  const count = limit ? countCharacters(input.value) : 0;
  const over = limit ? count - limit : 0;
  const problem = over > 0 ? t('common.overLimit', { count: over }) : error;

  return (
    <Stack gap="sm">
      {!hideLabel && (
        <Text size="small" strong quiet aria-hidden style={styles.outside}>
          {label}
        </Text>
      )}
      <View style={[styles.frame, focused && styles.focused, Boolean(problem) && styles.wrong]}>
        <Input
          aria-label={label}
          style={styles.input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          {...input}
        />
        {limit !== undefined && (
          <Wrap gap="xs" style={styles.foot}>
            {aside}
            <Text size="caption" color={over > 0 ? colors.danger : colors.secondary} style={styles.count}>
              {t('common.countOfLimit', { used: formats.count(count), limit: formats.count(limit) })}
            </Text>
          </Wrap>
        )}
      </View>
      {problem ? <ErrorText style={styles.outside}>{problem}</ErrorText> : null}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  outside: { paddingHorizontal: space.xs },
  frame: {
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  wrong: { borderColor: colors.danger },
  input: { paddingHorizontal: gutter },
  foot: { paddingHorizontal: gutter, paddingBottom: space.md },
  count: { marginLeft: 'auto', paddingVertical: 2 },
}));
