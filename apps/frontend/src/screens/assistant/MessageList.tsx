import { dayOf } from '@desktide/shared/rules/days';
import { Fragment, type ReactNode, type RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { ChevronUpIcon } from '../../components/icons';
import { Text } from '../../components/Text';
import { useDayName } from '../../hooks/useFormats';
import type { ChatPage } from '../../stores/assistant';
import { MessageBubble } from './bubbles';
import { ScrollAnchor } from './ScrollAnchor';

/** A question and its answer. */
const EXCHANGE_LENGTH = 2;

interface Props {
  page: ChatPage;
  scrollRef: RefObject<ScrollView | null>;
  onShowEarlier(): void;
}

export function MessageList({ page: { messages, hasEarlier }, scrollRef, onShowEarlier }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useDayName();
  const rows = messages.map((message, index) => {
    const day = dayOf(message.createdAt);
    const previous = messages[index - 1];
    const isFirstOfDay = !previous || dayOf(previous.createdAt) !== day;
    return (
      <Fragment key={message.id}>
        {isFirstOfDay && (
          <Text size="caption" strong quiet centred>
            {formatDay(day, 'long')}
          </Text>
        )}
        <MessageBubble message={message} />
      </Fragment>
    );
  });
  return (
    <>
      {hasEarlier && (
        <Button look="link" icon={ChevronUpIcon} label={t('assistant.showEarlier')} onPress={onShowEarlier} />
      )}
      {rows.slice(0, -EXCHANGE_LENGTH)}
      <ScrollAnchor key={messages.at(-1)?.id} scrollRef={scrollRef}>
        {rows.slice(-EXCHANGE_LENGTH)}
      </ScrollAnchor>
    </>
  );
}
