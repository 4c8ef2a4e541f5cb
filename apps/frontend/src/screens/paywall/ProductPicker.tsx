import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../components/Icon';
import { CircleCheckIcon, CircleIcon } from '../../components/icons';
import { Row, Wrap } from '../../components/layout';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import type { Product } from '../../platform/billing';
import { getSavingPercent } from '../../stores/premium';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { FACE_INK, SUN } from '../../theme/colors';

interface Props {
  products: Product[];
  selected: Product;
  onSelect(period: Product['period']): void;
}

export function ProductPicker({ products, selected, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <Row folds role="radiogroup" aria-label={t('premium.plans')} style={styles.group}>
      {products.map((product) => {
        const isSelected = product.id === selected.id;
        const savingPercent = getSavingPercent(product, products);
        return (
          <Tappable
            key={product.id}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onSelect(product.period)}
            style={[styles.product, isSelected && styles.selected]}
          >
            <Wrap apart gap="none">
              <Text strong color={isSelected ? colors.accent : undefined}>
                {t(`premium.periods.${product.period}`)}
              </Text>
              <Icon
                glyph={isSelected ? CircleCheckIcon : CircleIcon}
                size={22}
                color={isSelected ? colors.accent : undefined}
              />
            </Wrap>
            <Text size="heading">{product.displayPrice}</Text>
            <Text size="small" quiet>
              {t(`premium.per.${product.period}`)}
            </Text>
            {savingPercent > 0 && (
              <View style={styles.badge}>
                <Text size="caption" strong color={FACE_INK}>
                  {t('premium.saving', { percent: savingPercent })}
                </Text>
              </View>
            )}
          </Tappable>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, cramped, gutter }) => ({
  group: { alignItems: 'stretch' },
  product: {
    flex: cramped ? undefined : 1,
    paddingVertical: space.md,
    paddingHorizontal: gutter - 2,
    borderRadius: radius.card,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.accent, backgroundColor: colors.tints.accent.ground },
  badge: {
    alignSelf: 'flex-start',
    marginTop: space.xs,
    paddingVertical: 2,
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    backgroundColor: SUN,
  },
}));
