import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { CheckMark } from '../../components/CheckMark';
import { Row, Stack } from '../../components/layout';
import { Text } from '../../components/Text';
import type { ExportParagraph } from '../../i18n/exportDocument';

interface Props {
  paragraph: ExportParagraph;
  isIncluded: boolean;
  onToggle(): void;
}

/** One paragraph of the preview, as a checkbox that includes it in the shared text. */
export function ParagraphCard({ paragraph: { kind, text }, isIncluded, onToggle }: Props): ReactNode {
  const { t } = useTranslation();
  const lines = text.split('\n');
  // The list of skills is the only paragraph whose first line is not a title.
  const hasTitle = kind !== 'skills';
  const bodyLines = isIncluded ? lines.slice(hasTitle ? 1 : 0) : [t('exporting.omitted')];
  return (
    <Card role="checkbox" aria-checked={isIncluded} onPress={onToggle}>
      <Row folds top>
        <CheckMark isChecked={isIncluded} />
        <Stack gap="sm" fill>
          {hasTitle && (
            <Text strong quiet={!isIncluded}>
              {lines[0]}
            </Text>
          )}
          {bodyLines.map((line, index) => (
            <Text key={index} size="small" quiet={!isIncluded}>
              {line}
            </Text>
          ))}
        </Stack>
      </Row>
    </Card>
  );
}
