import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space, TOUCH } from '../theme';
import { IconButton } from './Button';
import { ChevronLeftIcon, XIcon } from './icons';
import { Row, Stack, Wrap } from './layout';
import { Heading, Text } from './Text';

interface Props {
  title: string;
  /** Round buttons. */
  actions?: ReactNode;
}

/** The pinned header of a screen that opens over another. A form `closes`; anything else goes back. */
export function Header({ title, actions, closes }: Props & { closes?: boolean }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Row gap="sm" style={styles.header}>
      <IconButton
        icon={closes ? XIcon : ChevronLeftIcon}
        label={t(closes ? 'common.close' : 'common.goBack')}
        onPress={() => navigation.isFocused() && navigation.goBack()}
      />
      <Heading size="body" centred maxScale={1.4} style={styles.title}>
        {title}
      </Heading>
      <Row gap="sm" style={styles.actions}>
        {actions}
      </Row>
    </Row>
  );
}

/** The large title of a tab. It is part of the content, and scrolls away with it. */
export function PageTitle({ title, actions, above }: Props & { above?: string }): ReactNode {
  return (
    <Wrap apart style={styles.page}>
      <Stack gap="none" style={styles.pageWords}>
        {above ? (
          <Text size="small" quiet>
            {above}
          </Text>
        ) : null}
        <Heading size="title">{title}</Heading>
      </Stack>
      <Row gap="sm" style={styles.pageActions}>
        {actions}
      </Row>
    </Wrap>
  );
}

const styles = StyleSheet.create({
  header: { paddingVertical: space.sm },
  title: { flex: 1 },
  actions: { minWidth: TOUCH },
  page: { flexWrap: 'wrap-reverse', minHeight: TOUCH, marginTop: space.sm },
  pageWords: { maxWidth: '100%' },
  pageActions: { marginLeft: 'auto' },
});
