import { dayOf } from '@desktide/shared/rules/days';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RowCard, Section } from '../../components/Card';
import { SparklesIcon, StoreIcon, SunriseIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { Toggle } from '../../components/Toggle';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useIsPremium, usePlan } from '../../hooks/usePremium';
import { useQuery } from '../../hooks/useQuery';

export function PlanSection(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { premium, aiAccess, preferences } = useJournal();
  const isPremium = useIsPremium();
  const { premiumUntil } = usePlan();
  const aiConsent = useQuery(preferences.all)?.aiConsent;
  const openStore = useAction(premium.openSubscriptionPage, { toast: true });
  const setConsent = useAction(aiAccess.setConsent, { toast: true });
  const date = premiumUntil === null ? null : formats.day(dayOf(premiumUntil), 'date');

  return (
    <Section title={t('premium.settings.section')}>
      <RowCard>
        {isPremium ? (
          <ListRow
            icon={SunriseIcon}
            tint="workload"
            title={t('premium.title')}
            detail={t('premium.settings.activeUntil', { date })}
          />
        ) : (
          <ListRow
            icon={SunriseIcon}
            tint="workload"
            title={t('premium.settings.free')}
            detail={date ? t('premium.settings.endedOn', { date }) : t('premium.settings.invitation')}
            onPress={() => navigation.navigate('Paywall')}
          />
        )}
        {premiumUntil !== null && (
          <ListRow
            icon={StoreIcon}
            title={t('premium.settings.manage')}
            detail={t('premium.settings.manageDetail')}
            onPress={openStore.run}
          />
        )}
        {aiConsent !== undefined && (
          <ListRow
            icon={SparklesIcon}
            tint="self"
            title={t('ai.consent.setting')}
            detail={t('ai.consent.settingDetail')}
            trailing={<Toggle label={t('ai.consent.setting')} on={aiConsent} onChange={setConsent.run} />}
          />
        )}
      </RowCard>
    </Section>
  );
}
