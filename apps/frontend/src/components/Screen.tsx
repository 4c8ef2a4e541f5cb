import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, themedStyles, useTheme } from '../theme';
import { FormScrollView } from './FormScrollView';

interface FrameProps {
  header?: ReactNode;
  /** The main action. It stays in reach of a thumb, and above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** A screen whose content scrolls, clear of the status bar, the home bar and the keyboard. */
export function Screen({ header, footer, children, ref }: FrameProps & { ref?: Ref<ScrollView> }): ReactNode {
  const styles = useStyles();
  // At the largest sizes a pinned footer would leave no room to read, so it follows the content.
  const pinned = !useTheme().wordsOnly;
  return (
    <ScreenFrame header={header} footer={pinned && footer}>
      <FormScrollView ref={ref} {...useScrollProps()}>
        {children}
        {!pinned && footer ? <View style={styles.following}>{footer}</View> : null}
      </FormScrollView>
    </ScreenFrame>
  );
}

/** The frame alone, for a screen that brings its own list. Give that list `useScrollProps()`. */
export function ScreenFrame({ header, footer, children }: FrameProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottom = use(BottomTabBarHeightContext) === undefined ? insets.bottom : 0;
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-bottom} style={styles.screen}>
      <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottom }]}>
        {header ? <View style={styles.header}>{header}</View> : null}
        {children}
        {footer ? (
          <ScrollView
            keyboardShouldPersistTaps="always"
            alwaysBounceVertical={false}
            style={styles.footer}
            contentContainerStyle={styles.footerContent}
          >
            {footer}
          </ScrollView>
        ) : null}
      </View>
    </KeyboardAvoidingView>
  );
}

export function useScrollProps(): ScrollViewProps {
  const styles = useStyles();
  return {
    // A button works on the first tap, also while the keyboard is open.
    keyboardShouldPersistTaps: 'handled',
    style: styles.scroll,
    contentContainerStyle: styles.content,
  };
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { paddingHorizontal: gutter },
  scroll: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: space.md,
    paddingHorizontal: gutter,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  footer: { flexGrow: 0, flexShrink: 0, maxHeight: '36%' },
  footerContent: { gap: space.sm, paddingHorizontal: gutter, paddingTop: space.sm, paddingBottom: space.md },
  following: { gap: space.sm, marginTop: 'auto' },
}));
