import { MASK_TYPES, type Segment } from '@desktide/shared/rules/maskPreview';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Wrap } from '../../components/layout';
import { Pill } from '../../components/Pill';
import { MASK_TINTS } from './appearance';

/** Shows a count of zero too, since that is how the user notices a detail that the masker missed. */
export function MaskCounts({ segments }: { segments: Segment[] }): ReactNode {
  const { t } = useTranslation();
  return (
    <Wrap gap="xs">
      {MASK_TYPES.map((type) => {
        const maskCount = segments.filter(({ maskType }) => maskType === type).length;
        return (
          <Pill
            key={type}
            tint={maskCount > 0 ? MASK_TINTS[type] : 'neutral'}
            label={t('common.labelled', { label: t(`reader.preview.types.${type}`), value: maskCount })}
          />
        );
      })}
    </Wrap>
  );
}
