import type { ReactNode } from 'react';
import { space, themedStyles } from '../theme';
import { Stack } from './layout';
import { Heading, Text } from './Text';

/** A screen's title, for use as the child of a `Horizon`. */
export function HorizonHeading({ title, subtitle }: { title: string; subtitle: string }): ReactNode {
  const styles = useStyles();
  return (
    <Stack gap="sm" style={styles.container}>
      <Heading size="title">{title}</Heading>
      <Text quiet>{subtitle}</Text>
    </Stack>
  );
}

const useStyles = themedStyles(({ cramped, gutter }) => ({
  container: { paddingTop: space.xl, paddingHorizontal: cramped ? gutter : space.xl },
}));
