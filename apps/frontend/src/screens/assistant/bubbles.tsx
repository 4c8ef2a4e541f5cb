import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Row } from '../../components/layout';
import { SourceEntriesLink } from '../../components/premium/SourceEntriesLink';
import { Seascape } from '../../components/Seascape';
import { Text } from '../../components/Text';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import type { ChatMessage } from '../../stores/assistant';
import { radius, space, themedStyles, useTheme } from '../../theme';

export function MessageBubble({ message }: { message: ChatMessage }): ReactNode {
  if (message.role === 'user') return <UserBubble text={message.text} />;
  return (
    <AssistantBubble>
      <Text selectable>{message.text}</Text>
      <SourceEntriesLink entryIds={message.sourceEntryIds} />
    </AssistantBubble>
  );
}

export function UserBubble({ text }: { text: string }): ReactNode {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={[styles.bubble, styles.user]}>
      {/* As headings, the questions let a screen reader move from one exchange to the next. */}
      <Text selectable role="heading" color={colors.onAccent}>
        {text}
      </Text>
    </View>
  );
}

export function LoadingBubble(): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useAnnouncement(t('ai.reading'));
  return (
    <AssistantBubble>
      <Row gap="sm">
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text size="small" quiet>
          {t('ai.reading')}
        </Text>
      </Row>
    </AssistantBubble>
  );
}

function AssistantBubble({ children }: { children: ReactNode }): ReactNode {
  const { cramped } = useTheme();
  const styles = useStyles();
  return (
    <Row top gap="sm">
      {!cramped && <Seascape size={30} />}
      <View style={[styles.bubble, styles.assistant]}>{children}</View>
    </Row>
  );
}

const useStyles = themedStyles(({ colors, cramped, gutter }) => ({
  bubble: { paddingVertical: space.md, paddingHorizontal: gutter, borderRadius: radius.chip },
  user: {
    alignSelf: 'flex-end',
    maxWidth: cramped ? '100%' : '85%',
    borderBottomRightRadius: space.xs,
    backgroundColor: colors.accent,
  },
  assistant: {
    flexShrink: 1,
    gap: space.md,
    marginRight: cramped ? 0 : space.lg,
    borderTopLeftRadius: space.xs,
    backgroundColor: colors.card,
  },
}));
