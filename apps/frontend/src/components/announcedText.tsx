import { useState, type ReactNode } from 'react';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useTheme } from '../theme';
import { Text, type TextProps } from './Text';

type Props = Omit<TextProps, 'children'> & { children: string };

/** An inline error, which screen readers announce when it appears. */
export function ErrorText(props: Props): ReactNode {
  const { colors } = useTheme();
  useAnnouncement(props.children);
  return <Text role="alert" size="small" color={colors.danger} {...props} />;
}

/** Text whose changes screen readers announce. On a `Text`, `aria-live` works only in a browser. */
export function LiveText(props: Props): ReactNode {
  const [initialText] = useState(props.children);
  const [hasChanged, setHasChanged] = useState(false);
  if (!hasChanged && props.children !== initialText) setHasChanged(true);
  useAnnouncement(hasChanged ? props.children : null);
  // eslint-disable-next-line no-restricted-syntax -- the browser's counterpart of `useAnnouncement`
  return <Text aria-live="polite" {...props} />;
}
