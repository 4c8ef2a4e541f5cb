import { DIMENSIONS, SCALE, TOP_SCORE, type Dimension } from '@desktide/shared/content/assessment';
import { scoreOf, type Result } from '@desktide/shared/rules/assessment';
import { dayOf } from '@desktide/shared/rules/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Path, Svg, type PathProps } from 'react-native-svg';
import { Icon } from '../../components/Icon';
import { Row, Wrap } from '../../components/layout';
import { Text } from '../../components/Text';
import { useInlineDayName } from '../../hooks/useFormats';
import { space, useTheme } from '../../theme';
import { DIMENSION_LOOKS } from './looks';

const WIDTH = 240;
const HEIGHT = 216;
const CENTRE = WIDTH / 2;
const RADIUS = 90;
const ICON = 20;
const LABEL_WIDTH = 160;

function corner(dimension: Dimension, score: number): [x: number, y: number] {
  const angle = (2 * Math.PI * DIMENSIONS.indexOf(dimension)) / DIMENSIONS.length;
  const reach = (RADIUS * score) / TOP_SCORE;
  return [CENTRE + reach * Math.sin(angle), CENTRE - reach * Math.cos(angle)];
}

function outline(score: (dimension: Dimension) => number): string {
  return `M${DIMENSIONS.map((dimension) => corner(dimension, score(dimension))).join('L')}Z`;
}

/** The five scores as a shape. With large text its axes are labelled by their icons only. */
export function ScoreShape({ attempt, previous }: Result): ReactNode {
  const { t } = useTranslation();
  const { colors, cramped } = useTheme();
  const getDayName = useInlineDayName();
  const now = { stroke: colors.accent, strokeWidth: 2.5 };
  const before = { stroke: colors.secondary, strokeWidth: 1.5, strokeDasharray: '4 4' };
  return (
    <>
      <View
        accessible
        role="img"
        aria-label={t('assessment.result.chart')}
        style={[styles.chart, !cramped && styles.labelledChart]}
      >
        <Svg width={WIDTH} height={HEIGHT} fill="none" strokeLinejoin="round">
          <Path d={SCALE.map((ring) => outline(() => ring)).join('')} stroke={colors.line} />
          <Path
            d={outline((dimension) => scoreOf(attempt.answers, dimension))}
            fill={colors.accent}
            fillOpacity={0.16}
            {...now}
          />
          {previous && <Path d={outline((dimension) => scoreOf(previous.answers, dimension))} {...before} />}
        </Svg>
        {DIMENSIONS.map((dimension) => {
          const { glyph, tint } = DIMENSION_LOOKS[dimension];
          const [left, top] = corner(dimension, TOP_SCORE + 0.9);
          return (
            <View key={dimension} style={[styles.label, { left, top }]}>
              <Icon glyph={glyph} size={ICON} color={colors.tints[tint].ink} fixed />
              {!cramped && (
                <Text size="caption" quiet style={top < CENTRE ? styles.nameAbove : styles.nameBelow}>
                  {t(`assessment.dimensions.${dimension}.name`)}
                </Text>
              )}
            </View>
          );
        })}
      </View>
      {previous && (
        <Wrap gap="lg" style={styles.legend}>
          <Key line={now} name={t('assessment.result.now')} />
          <Key
            line={before}
            name={t('assessment.result.before', { day: getDayName(dayOf(previous.takenAt)) })}
          />
        </Wrap>
      )}
    </>
  );
}

function Key({ line, name }: { line: PathProps; name: string }): ReactNode {
  return (
    <Row gap="sm" style={styles.key}>
      <View aria-hidden>
        <Svg width={20} height={4}>
          <Path d="M0 2H20" {...line} />
        </Svg>
      </View>
      <Text size="caption" quiet>
        {name}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  chart: { alignSelf: 'center' },
  labelledChart: { marginVertical: space.lg },
  label: {
    position: 'absolute',
    alignItems: 'center',
    width: LABEL_WIDTH,
    marginLeft: -LABEL_WIDTH / 2,
    marginTop: -ICON / 2,
  },
  nameAbove: { position: 'absolute', bottom: ICON },
  nameBelow: { position: 'absolute', top: ICON },
  legend: { justifyContent: 'center' },
  key: { maxWidth: '100%' },
});
