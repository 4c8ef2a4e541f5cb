import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { Sun } from '../../components/Horizon';
import { Icon } from '../../components/Icon';
import { BriefcaseIcon, SignpostIcon, SparklesIcon } from '../../components/icons';
import { Row, Stack } from '../../components/layout';
import { Heading, Text } from '../../components/Text';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { SEA, SUN } from '../../theme/colors';

const BENEFITS = [
  { id: 'assistant', icon: SparklesIcon },
  { id: 'analysis', icon: SignpostIcon },
  { id: 'reader', icon: BriefcaseIcon },
] as const;

export function PaywallHero(): ReactNode {
  const { t } = useTranslation();
  const { colors, cramped } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.hero}>
      <Stack style={styles.content}>
        <Heading size="title" color={colors.onDeep}>
          {t('premium.headline')}
        </Heading>
        {BENEFITS.map(({ id, icon }) => (
          <Row key={id}>
            {!cramped && <Icon glyph={icon} size={22} color={SUN} />}
            <Stack gap="none" fill>
              <Text strong color={colors.onDeep}>
                {t(`premium.benefits.${id}.title`)}
              </Text>
              <Text size="small" color={colors.onDeep} style={styles.detail}>
                {t(`premium.benefits.${id}.detail`)}
              </Text>
            </Stack>
          </Row>
        ))}
      </Stack>
      <View aria-hidden style={styles.illustration}>
        <Sunrise />
      </View>
    </View>
  );
}

function Sunrise(): ReactNode {
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 116" preserveAspectRatio="xMidYMax slice">
      <Sun x={272} y={62} r={35} />
      <Path d="M0 66C50 50 96 53 150 64S280 78 360 54V117H0Z" fill={SEA.far} />
      <Path d="M0 78C60 93 110 86 170 77S300 69 360 85V117H0Z" fill={SEA.middle} />
      <Path d="M92 30V76H62ZM97 42 117 76H97ZM58 81H122L110 98H70Z" fill={SEA.foam} />
      <Path d="M0 101C56 85 116 89 180 99S304 108 360 94V117H0Z" fill={SEA.near} />
    </Svg>
  );
}

const useStyles = themedStyles(({ colors, cramped, gutter }) => ({
  hero: { overflow: 'hidden', borderRadius: radius.sheet, backgroundColor: colors.deep },
  content: { paddingTop: space.xl, paddingHorizontal: cramped ? gutter : space.xl },
  detail: { opacity: 0.85 },
  illustration: { marginTop: space.xs, width: '100%', aspectRatio: 360 / 116 },
}));
