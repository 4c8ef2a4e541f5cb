import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Loading } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { CircleCheckIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { LegalLinks } from '../../components/LegalLinks';
import { FailureNotice, Notice } from '../../components/Notice';
import { ExpiryNotice } from '../../components/premium/ExpiryNotice';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useApp, useJournal } from '../../hooks/useApp';
import { useIsPremium } from '../../hooks/usePremium';
import type { ScreenProps } from '../../navigation/routes';
import type { Product } from '../../platform/billing';
import type { PurchaseOutcome } from '../../stores/premium';
import { useTheme } from '../../theme';
import { PaywallHero } from './PaywallHero';
import { PlanComparison } from './PlanComparison';
import { ProductPicker } from './ProductPicker';
import { useProducts } from './useProducts';

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>): ReactNode {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  const { toasts } = useApp();
  const { premium } = useJournal();
  const isPremium = useIsPremium();
  const { products, failure: loadFailure, reloadProducts } = useProducts();
  const [period, setPeriod] = useState<Product['period']>('year');
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const selected = products.find((product) => product.period === period) ?? products[0];

  // Purchase and restore share one lock, so only one store transaction runs at a time.
  const transaction = useAction(async (runTransaction: () => Promise<PurchaseOutcome>) => {
    setOutcome(null);
    const result = await runTransaction();
    if (result !== 'active') return setOutcome(result);
    toasts.show(t('premium.outcomes.active'));
    closePaywall();
  });

  function closePaywall(): void {
    if (navigation.isFocused()) navigation.goBack();
  }

  function renderCheckout(): ReactNode {
    if (isPremium) {
      return (
        <>
          <Notice tint="lift" icon={CircleCheckIcon} text={t('premium.outcomes.active')} />
          <Button label={t('premium.continue')} onPress={closePaywall} />
        </>
      );
    }
    if (loadFailure === 'billing_unavailable') {
      return <Notice tint="neutral" text={t('failure.billing_unavailable')} />;
    }
    if (loadFailure) {
      return (
        <>
          <FailureNotice failure={loadFailure} />
          <Button label={t('common.retry')} onPress={reloadProducts} />
        </>
      );
    }
    if (!selected) return <Loading />;
    const price = t(`premium.prices.${selected.period}`, { price: selected.displayPrice });
    return (
      <>
        <FailureNotice failure={transaction.failure} />
        {outcome && <Notice isAlert text={t(`premium.outcomes.${outcome}`)} />}
        <Button
          label={t('premium.subscribe', { price })}
          busy={transaction.busy}
          onPress={() => transaction.run(() => premium.purchaseProduct(selected.id))}
        />
        <Text size="caption" quiet centred>
          {t('premium.renewal')}
        </Text>
      </>
    );
  }

  // With large text the checkout is too tall to pin, so it follows the products.
  return (
    <Screen header={<Header closes title={t('premium.name')} />} footer={!cramped && renderCheckout()}>
      <ExpiryNotice />
      <PaywallHero />
      {selected && <ProductPicker products={products} selected={selected} onSelect={setPeriod} />}
      {cramped && renderCheckout()}
      {selected && (
        <Row style={styles.centred}>
          <Button
            look="link"
            label={t('premium.restore')}
            disabled={transaction.busy}
            onPress={() => transaction.run(premium.restorePurchase)}
          />
        </Row>
      )}
      <PlanComparison />
      <Text size="caption" quiet centred>
        {t('premium.terms')}
      </Text>
      <LegalLinks />
    </Screen>
  );
}

const styles = StyleSheet.create({ centred: { justifyContent: 'center' } });
