import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAnnouncement } from '../hooks/useAnnouncement';
import type { FailureCode } from '../platform/failure';
import { radius, space, useTheme } from '../theme';
import type { TintName } from '../theme/colors';
import { Icon, type Glyph } from './Icon';
import { CircleAlertIcon, InfoIcon } from './icons';
import { Row } from './layout';
import { Text } from './Text';

interface Props {
  text: string;
  tint?: TintName;
  icon?: Glyph;
  /** Screen readers announce it when it appears. */
  isAlert?: boolean;
}

export function Notice({
  text,
  tint = 'accent',
  icon = InfoIcon,
  isAlert = tint === 'danger',
}: Props): ReactNode {
  const { colors, gutter, cramped } = useTheme();
  const { ink, ground } = colors.tints[tint];
  useAnnouncement(isAlert ? text : null);
  return (
    <Row
      role={isAlert ? 'alert' : undefined}
      style={{
        paddingVertical: space.md,
        paddingHorizontal: gutter,
        borderRadius: radius.card,
        backgroundColor: ground,
      }}
    >
      {!cramped && <Icon glyph={icon} color={ink} />}
      <Text size="small" color={ink}>
        {text}
      </Text>
    </Row>
  );
}

/** Says why an action failed, and is nothing when it did not. */
export function FailureNotice({ failure }: { failure: FailureCode | null }): ReactNode {
  const { t } = useTranslation();
  return failure && <Notice tint="danger" icon={CircleAlertIcon} text={t(`failure.${failure}`)} />;
}
