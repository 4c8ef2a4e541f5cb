import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useJournal } from '../../hooks/useApp';
import { useRequirePremium } from '../../hooks/usePremium';
import { useQuery } from '../../hooks/useQuery';
import { IconButton } from '../Button';
import { SparklesIcon } from '../icons';

/** Skips the Premium gate when there is a chat history, which stays readable after expiry. */
export function AssistantButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const hasHistory = Boolean(useQuery(useJournal().assistant.queryMessages(1))?.messages.length);
  const openAssistant = (): void => navigation.navigate('Assistant');
  return (
    <IconButton
      icon={SparklesIcon}
      label={t('assistant.title')}
      onPress={hasHistory ? openAssistant : () => requirePremium(openAssistant)}
    />
  );
}
