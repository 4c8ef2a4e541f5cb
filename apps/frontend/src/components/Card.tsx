import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { radius, space, themedStyles } from '../theme';
import { Stack } from './layout';
import { Tappable } from './Tappable';
import { Heading } from './Text';

export function Card({ onPress, style, ...props }: ViewProps & { onPress?(): void }): ReactNode {
  const styles = useStyles();
  const look = [styles.card, styles.padded, style];
  return onPress ? <Tappable onPress={onPress} style={look} {...props} /> : <View style={look} {...props} />;
}

/** A card of rows with a line between each two. */
export function RowCard({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </View>
  );
}

export function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

/** A group under a small grey heading. */
export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.section}>
      <Heading size="small" quiet style={styles.sectionTitle}>
        {title}
      </Heading>
      {children}
    </Stack>
  );
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  card: { paddingHorizontal: gutter, borderRadius: radius.card, backgroundColor: colors.card },
  padded: { paddingVertical: 14, gap: space.md },
  divider: { height: 1, backgroundColor: colors.line },
  section: { marginTop: space.sm },
  sectionTitle: { paddingHorizontal: space.xs },
}));
