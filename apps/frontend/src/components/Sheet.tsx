import { useLayoutEffect, type ReactNode } from 'react';
import { Keyboard, KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLUMN_WIDTH, radius, space, themedStyles } from '../theme';
import { Arrive } from './Arrive';
import { FormScrollView } from './FormScrollView';
import { Overlay } from './Overlay';
import { Heading } from './Text';

interface Props {
  title: string;
  onClose(): void;
  /** While it holds unsaved text, a stray tap outside only puts the keyboard away. */
  holdsTyping?: boolean;
  /** Include a button that closes it: a screen reader cannot tap outside. */
  children: ReactNode;
}

/** A dialog that rises from the bottom edge. It is open for as long as it is rendered. */
export function Sheet({ title, onClose, holdsTyping, children }: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const dismiss = holdsTyping ? Keyboard.dismiss : onClose;

  // KeyboardAvoidingView ignores a keyboard that opened before it mounted, which would cover the sheet.
  useLayoutEffect(() => {
    if (Keyboard.isVisible()) Keyboard.dismiss();
  }, []);

  return (
    <Overlay label={title} onRequestClose={dismiss}>
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={dismiss}
        style={[styles.scrim, { paddingTop: insets.top + space.xl }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={dismiss}
        />
        <Arrive style={styles.sheet}>
          <FormScrollView
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + space.lg }]}
          >
            <Heading>{title}</Heading>
            {children}
          </FormScrollView>
        </Arrive>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    overflow: 'hidden',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.background,
  },
  content: { gap: space.md, paddingHorizontal: gutter, paddingTop: space.xl },
}));
