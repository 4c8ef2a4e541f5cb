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
  const [firstLine, ...otherLines] = text.split('\n');
  // The list of skills is the only paragraph whose first line is not a title.
  const hasTitle = kind !== 'skills';
  const body = hasTitle ? otherLines.join('\n') : text;
  return (
    <Card role="checkbox" aria-checked={isIncluded} onPress={onToggle}>
      <Row folds top>
        <CheckMark isChecked={isIncluded} />
        <Stack gap="none" fill>
          {hasTitle && (
            <Text strong quiet={!isIncluded}>
              {firstLine}
            </Text>
          )}
          {!isIncluded && (
            <Text size="small" quiet>
              {t('exporting.omitted')}
            </Text>
          )}
          {isIncluded && body !== '' && <Text size="small">{body}</Text>}
        </Stack>
      </Row>
    </Card>
  );
}
