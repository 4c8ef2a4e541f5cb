import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { SparklesIcon } from '../../components/icons';
import { useJournal } from '../../hooks/useApp';
import { useRequirePremium } from '../../hooks/usePremium';
import { useQuery } from '../../hooks/useQuery';

/** Skips the Premium gate when there is a saved analysis, which stays readable after expiry. */
export function StuckButton(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requirePremium = useRequirePremium();
  const analysis = useQuery(useJournal().stuckAnalysis.latest);
  // Rendering before the cards above have loaded would move the button under the user's finger.
  if (analysis === undefined) return null;

  const openAnalysis = (): void => navigation.navigate('Stuck');
  return (
    <Button
      look="tinted"
      icon={SparklesIcon}
      label={t('stuck.title')}
      onPress={analysis ? openAnalysis : () => requirePremium(openAnalysis)}
    />
  );
}
