import type { ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface Props {
  label: string;
  /** Called for Android's back button and a browser's Escape key. */
  onRequestClose(): void;
  children: ReactNode;
}

/**
 * Renders `children` over the whole window and hides the rest from screen readers. On iOS a `Modal` is a
 * view controller, which never appears if another sheet, a picker or the in-app browser is still presented.
 */
export function Overlay({ label, onRequestClose, children }: Props): ReactNode {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
