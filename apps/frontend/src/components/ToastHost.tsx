import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useApp } from '../hooks/useApp';
import { radius, space, themedStyles, useTheme } from '../theme';
import { Arrive } from './Arrive';
import { Icon } from './Icon';
import { CircleAlertIcon, CircleCheckIcon } from './icons';
import { Text } from './Text';

const SHOWN_MS = { done: 2500, problem: 6000 };

/** Clear of a screen's main button, and of the tab bar with the player bar on top of it. */
const BOTTOM_OFFSET = 132;

export function ToastHost(): ReactNode {
  const { toasts } = useApp();
  const { toast } = useStore(toasts.state);
  const { colors, wordsOnly } = useTheme();
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(toasts.dismiss, SHOWN_MS[toast.kind]);
    return () => clearTimeout(timer);
  }, [toast, toasts]);

  return (
    <View role="status" style={[styles.place, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
      {toast && (
        <Arrive key={toast.text} style={styles.toast}>
          {!wordsOnly && (
            <Icon
              glyph={toast.kind === 'done' ? CircleCheckIcon : CircleAlertIcon}
              color={colors.background}
            />
          )}
          <Text size="small" strong color={colors.background}>
            {toast.text}
          </Text>
        </Arrive>
      )}
    </View>
  );
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  place: { position: 'absolute', left: gutter, right: gutter, alignItems: 'center', pointerEvents: 'none' },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    maxWidth: '100%',
    paddingVertical: space.md,
    paddingHorizontal: gutter,
    borderRadius: radius.chip,
    backgroundColor: colors.text,
  },
}));
