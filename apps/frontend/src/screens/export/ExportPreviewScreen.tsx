import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '../../components/Button';
import { EmptyState, Loading } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ShareIcon } from '../../components/icons';
import { FailureNotice } from '../../components/Notice';
import { Screen, ScreenFrame, useScrollProps } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import type { ScreenProps } from '../../navigation/routes';
import { radius, space, themedStyles } from '../../theme';

/** The whole text, word for word as it will be shared. */
export function ExportPreviewScreen({ route, navigation }: ScreenProps<'ExportPreview'>): ReactNode {
  const { t } = useTranslation();
  const { exporter } = useJournal();
  const scroll = useScrollProps();
  const styles = useStyles();
  const paragraphs = useQuery(exporter.text(route.params, { t, formats: useFormats() }));
  const share = useAction((text: string[]) => exporter.share(route.params, text));
  const header = <Header title={t('exporting.preview')} />;

  if (!paragraphs?.length) {
    return (
      <Screen header={header}>
        {paragraphs ? (
          <EmptyState fill title={t('exporting.empty.title')}>
            <Button label={t('exporting.empty.action')} onPress={() => navigation.popTo('Export')} />
          </EmptyState>
        ) : (
          <Loading />
        )}
      </Screen>
    );
  }
  return (
    <ScreenFrame
      header={header}
      footer={
        <>
          <FailureNotice failure={share.failure} />
          <Button
            icon={ShareIcon}
            label={t('exporting.share')}
            busy={share.busy}
            onPress={() => share.run(paragraphs)}
          />
        </>
      }
    >
      <FlatList
        {...scroll}
        contentContainerStyle={[scroll.contentContainerStyle, styles.list]}
        ListHeaderComponent={
          <Text size="small" quiet style={styles.advice}>
            {t('exporting.readFirst')}
          </Text>
        }
        data={paragraphs}
        renderItem={({ item, index }) => (
          <View
            style={[
              styles.paper,
              index === 0 && styles.top,
              index === paragraphs.length - 1 && styles.bottom,
            ]}
          >
            <Text size="small" selectable>
              {item}
            </Text>
          </View>
        )}
        windowSize={7}
      />
    </ScreenFrame>
  );
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  list: { gap: 0 },
  advice: { paddingHorizontal: space.xs, paddingBottom: space.md },
  paper: { paddingHorizontal: gutter, paddingBottom: space.lg, backgroundColor: colors.card },
  top: { paddingTop: space.lg, borderTopLeftRadius: radius.card, borderTopRightRadius: radius.card },
  bottom: { borderBottomLeftRadius: radius.card, borderBottomRightRadius: radius.card },
}));
