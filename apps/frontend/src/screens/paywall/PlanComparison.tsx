import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { RowCard, Section } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { CheckIcon, MinusIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { Text } from '../../components/Text';
import { space, themedStyles, useTheme } from '../../theme';

const FEATURES = [
  { id: 'assistant', isFree: false },
  { id: 'analysis', isFree: false },
  { id: 'reader', isFree: false },
  { id: 'fullLibrary', isFree: false },
  { id: 'journal', isFree: true },
  { id: 'patterns', isFree: true },
  { id: 'timeline', isFree: true },
  { id: 'starterLibrary', isFree: true },
] as const;

/** A table of features by plan. With large text, each row names its plans in words instead. */
export function PlanComparison(): ReactNode {
  const { t } = useTranslation();
  const { colors, cramped } = useTheme();
  const styles = useStyles();
  return (
    <Section title={t('premium.comparison.title')}>
      <RowCard>
        {!cramped && (
          <Row aria-hidden gap="none" style={[styles.row, styles.header]}>
            <Text size="caption" strong quiet centred style={styles.cell}>
              {t('premium.comparison.free')}
            </Text>
            <Text size="caption" strong centred color={colors.accent} style={styles.cell}>
              {t('premium.name')}
            </Text>
          </Row>
        )}
        {FEATURES.map(({ id, isFree }) => (
          <Row key={id} folds gap="none" style={styles.row}>
            <Text size="small">{t(`premium.comparison.features.${id}`)}</Text>
            <Availability isFree={isFree} />
          </Row>
        ))}
      </RowCard>
    </Section>
  );
}

function Availability({ isFree }: { isFree: boolean }): ReactNode {
  const { t } = useTranslation();
  const { colors, cramped } = useTheme();
  const styles = useStyles();
  const label = t(isFree ? 'premium.comparison.both' : 'premium.comparison.premiumOnly');
  if (cramped) {
    return (
      <Text size="caption" strong color={isFree ? colors.secondary : colors.accent}>
        {label}
      </Text>
    );
  }
  return (
    <Row accessible role="img" aria-label={label} gap="none">
      <View style={styles.cell}>
        <Icon glyph={isFree ? CheckIcon : MinusIcon} />
      </View>
      <View style={styles.cell}>
        <Icon glyph={CheckIcon} color={colors.accent} />
      </View>
    </Row>
  );
}

const useStyles = themedStyles(({ scale }) => ({
  row: { justifyContent: 'space-between', paddingVertical: space.md },
  header: { justifyContent: 'flex-end' },
  cell: { width: 64 * scale, alignItems: 'center' },
}));
