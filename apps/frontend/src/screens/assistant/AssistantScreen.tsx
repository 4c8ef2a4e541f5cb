import { isBlank, isFilled, paragraphs } from '@desktide/shared/rules/text';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import { useEffect, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Keyboard, type ScrollView } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Header } from '../../components/Header';
import { RefreshCwIcon, TrashIcon } from '../../components/icons';
import { FailureNotice } from '../../components/Notice';
import { ExpiryNotice } from '../../components/premium/ExpiryNotice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useAiRequest } from '../../hooks/useAiRequest';
import { useApp, useJournal } from '../../hooks/useApp';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useIsPremium } from '../../hooks/usePremium';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { LoadingBubble, UserBubble } from './bubbles';
import { Composer } from './Composer';
import { MessageList } from './MessageList';
import { ScrollAnchor } from './ScrollAnchor';
import { Welcome } from './Welcome';

const PAGE_SIZE = 30;

export function AssistantScreen({ navigation }: ScreenProps<'Assistant'>): ReactNode {
  const { t } = useTranslation();
  const { assistant } = useJournal();
  const isPremium = useIsPremium();
  const isKeyboardOpen = useKeyboardOpen();
  const scrollRef = useRef<ScrollView>(null);
  const [limit, setLimit] = useState(PAGE_SIZE);
  const [question, setQuestion] = useState('');
  const page = useQuery(assistant.queryMessages(limit));
  const hasMessages = Boolean(page?.messages.length);

  const request = useAiRequest(async (text: string) => {
    await assistant.askQuestion(text);
    setQuestion('');
    AccessibilityInfo.announceForAccessibility(t('assistant.answered'));
  });
  const { isSending, isUnavailable, failure } = request;
  useLeaveGuard(!isBlank(question) && !isSending);

  useEffect(() => {
    if (isKeyboardOpen) scrollRef.current?.scrollToEnd({ animated: false });
  }, [isKeyboardOpen]);

  function sendQuestion(text: string): void {
    Keyboard.dismiss();
    setQuestion(text);
    request.run(text);
  }

  return (
    <Screen
      ref={scrollRef}
      header={<Header title={t('assistant.title')} actions={hasMessages && <ClearHistoryButton />} />}
      footer={
        isPremium ? (
          <Composer
            value={isSending ? '' : question}
            isSending={isSending}
            onChange={setQuestion}
            onSend={() => sendQuestion(question)}
          />
        ) : (
          <Button label={t('premium.renew')} onPress={() => navigation.navigate('Paywall')} />
        )
      }
    >
      {page && hasMessages && (
        <MessageList page={page} scrollRef={scrollRef} onShowEarlier={() => setLimit(limit + PAGE_SIZE)} />
      )}
      {page && !hasMessages && !isSending && <Welcome hasStarters={isBlank(question)} onAsk={sendQuestion} />}
      {hasMessages && !isSending && (
        <Text size="caption" quiet centred>
          {t('ai.disclaimer')}
        </Text>
      )}
      {isSending && (
        <ScrollAnchor scrollRef={scrollRef}>
          <UserBubble text={paragraphs(question)} />
          <LoadingBubble />
        </ScrollAnchor>
      )}
      {failure && (
        <ScrollAnchor scrollRef={scrollRef}>
          <FailureNotice failure={failure} />
          {!isUnavailable && (
            <Button
              look="tinted"
              icon={RefreshCwIcon}
              label={t('common.retry')}
              disabled={!isFilled(question, TEXT_LIMITS.chatQuestion)}
              onPress={() => sendQuestion(question)}
            />
          )}
        </ScrollAnchor>
      )}
      <ExpiryNotice />
    </Screen>
  );
}

function ClearHistoryButton(): ReactNode {
  const { t } = useTranslation();
  const { dialogs } = useApp();
  const { assistant } = useJournal();
  const label = t('assistant.clear.action');
  const clear = useAction(
    async () => {
      const question = { title: t('assistant.clear.title'), message: t('assistant.clear.message'), label };
      if (await dialogs.confirm(question)) await assistant.clearHistory();
    },
    { toast: true },
  );
  return <IconButton icon={TrashIcon} label={label} onPress={clear.run} />;
}
