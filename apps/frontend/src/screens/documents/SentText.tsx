import { parseMaskedText } from '@desktide/shared/rules/maskPreview';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { RowCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ChevronDownIcon, ChevronUpIcon } from '../../components/icons';
import { Tappable } from '../../components/Tappable';
import { Text } from '../../components/Text';
import { space } from '../../theme';
import { MaskLabel } from './MaskLabel';

/** The masked text of a saved analysis, collapsed at first. */
export function SentText({ maskedText }: { maskedText: string }): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <RowCard>
      <Tappable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)} style={styles.toggle}>
        <Text strong>{t('reader.result.sentText')}</Text>
        <Icon glyph={isExpanded ? ChevronUpIcon : ChevronDownIcon} />
      </Tappable>
      {isExpanded && (
        <Text size="small" selectable style={styles.text}>
          {parseMaskedText(maskedText).map(({ text, maskType }, index) =>
            maskType ? <MaskLabel key={index} type={maskType} /> : text,
          )}
        </Text>
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.md,
    paddingVertical: space.md,
  },
  text: { paddingVertical: space.md },
});
