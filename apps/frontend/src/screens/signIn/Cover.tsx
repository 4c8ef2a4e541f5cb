import { LANGUAGES } from '@desktide/shared/content/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { G, Path } from 'react-native-svg';
import { Horizon, Sun } from '../../components/Horizon';
import { HorizonHeading } from '../../components/HorizonHeading';
import { Row, Wrap } from '../../components/layout';
import { Seascape } from '../../components/Seascape';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useLanguage } from '../../hooks/useFormats';
import { useKeyboardOpen } from '../../hooks/useKeyboardOpen';
import { space, useTheme } from '../../theme';
import { SEA } from '../../theme/colors';

/** The app's name, the language toggle and its promise. The picture gives its room to the keyboard. */
export function Cover(): ReactNode {
  const { t } = useTranslation();
  const { wordsOnly } = useTheme();
  const typing = useKeyboardOpen();
  const choose = useAction(useApp().appearance.choose, { concurrent: true });
  return (
    <>
      <Wrap apart style={styles.top}>
        <Row gap="sm">
          {!wordsOnly && <Seascape size={36} />}
          <Text size="heading">{t('common.appName')}</Text>
        </Row>
        <Segments
          isInline
          label={t('settings.language')}
          options={LANGUAGES.map((id) => ({ id, label: id.toUpperCase() }))}
          value={useLanguage()}
          onChange={(language) => choose.run({ language })}
        />
      </Wrap>
      {!typing && (
        <Horizon sky={<Sun x={246} y={112} r={54} />} afloat={<PaperBoat />}>
          <HorizonHeading title={t('signIn.title')} subtitle={t('signIn.promise')} />
        </Horizon>
      )}
    </>
  );
}

function PaperBoat(): ReactNode {
  return (
    <G transform="translate(104 152) rotate(-4)">
      <Path d="M0-44 28 8H-28Z" fill={SEA.foam} />
      <Path d="M0-44 28 8H0Z" fill={SEA.far} opacity={0.4} />
      <Path d="M-54-6 0 7 54-6 30 32H-30Z" fill={SEA.foam} />
      <Path d="M-54-6 0 7-30 32Z" fill={SEA.far} opacity={0.3} />
    </G>
  );
}

const styles = StyleSheet.create({ top: { marginTop: space.sm } });
