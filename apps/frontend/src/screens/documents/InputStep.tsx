import { fitsLimit, isFilled } from '@desktide/shared/rules/text';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { Field } from '../../components/Field';
import { Header } from '../../components/Header';
import { FileTextIcon, PaperclipIcon, ShieldCheckIcon } from '../../components/icons';
import { ListRow } from '../../components/ListRow';
import { FailureNotice, Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { Segments } from '../../components/Segments';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { importDocument, type ImportedDocument } from '../../stores/documentImport';
import type { DocumentKind } from '../../stores/documents';
import { themedStyles, useTheme } from '../../theme';
import { StepHeading } from './StepHeading';
import { usePdfExtractor } from './usePdfExtractor';

export interface DocumentInput {
  kind: DocumentKind;
  text: string;
  /** The file that `text` came from. The user may have edited `text` since. */
  file: ImportedDocument | null;
}

interface Props {
  input: DocumentInput;
  isMasking: boolean;
  onChange(changes: Partial<DocumentInput>): void;
  onNext(): void;
}

const KINDS: DocumentKind[] = ['cv', 'jd'];

export function InputStep({ input: { kind, text, file }, isMasking, onChange, onNext }: Props): ReactNode {
  const { t } = useTranslation();
  const { services, dialogs } = useApp();
  const { colors } = useTheme();
  const styles = useStyles();
  const { extractPdf, extractorElement } = usePdfExtractor();
  const hasTypedText = text !== '' && text !== file?.text;
  const unreadPageNumbers = file?.unreadPageNumbers ?? [];

  const importAction = useAction(async () => {
    const imported = await importDocument(services.documentPicker, extractPdf);
    if (!imported) return;
    if (hasTypedText && !(await dialogs.confirm(t('reader.input.replace', { returnObjects: true })))) return;
    onChange({ text: imported.text, file: imported });
  });

  function handleChangeText(newText: string): void {
    onChange({ text: newText, file: newText === '' ? null : file });
  }

  return (
    <Screen
      header={<Header closes title={t('reader.title')} />}
      footer={
        <Button
          label={t('reader.input.next')}
          disabled={importAction.busy || !isFilled(text, TEXT_LIMITS.document)}
          busy={isMasking}
          onPress={onNext}
        />
      }
    >
      {extractorElement}
      <StepHeading stepNumber={1} title={t('reader.input.heading')} />
      <Segments
        label={t('reader.input.kind')}
        options={KINDS.map((id) => ({ id, label: t(`reader.kinds.${id}`) }))}
        value={kind}
        onChange={(newKind) => onChange({ kind: newKind })}
      />
      <RowCard>
        <ListRow
          icon={file ? FileTextIcon : PaperclipIcon}
          title={file?.fileName ?? t('reader.input.chooseFile')}
          detail={t(file ? 'reader.input.fileRead' : 'reader.input.fileLimits')}
          trailing={
            importAction.busy ? (
              <ActivityIndicator
                accessible
                accessibilityLabel={t('reader.input.readingFile')}
                color={colors.accent}
              />
            ) : undefined
          }
          onPress={importAction.run}
        />
      </RowCard>
      <FailureNotice failure={importAction.failure} />
      {unreadPageNumbers.length > 0 && (
        <Notice
          isAlert
          tint="workload"
          text={t('reader.input.unreadPages', {
            count: unreadPageNumbers.length,
            pages: unreadPageNumbers.join(', '),
          })}
        />
      )}
      <Field
        label={t(file ? 'reader.input.fileText' : 'reader.input.paste')}
        placeholder={t('reader.input.placeholder')}
        lines={6}
        limit={TEXT_LIMITS.document}
        value={text}
        onChangeText={handleChangeText}
        readOnly={importAction.busy}
        // Some spell checkers upload the text that they check.
        spellCheck={false}
        autoComplete="off"
        scrollEnabled
        style={styles.input}
      />
      {fitsLimit(text, TEXT_LIMITS.document) ? (
        <Notice icon={ShieldCheckIcon} text={t('reader.input.privacy')} />
      ) : (
        <Notice text={t('reader.input.shorten')} />
      )}
    </Screen>
  );
}

const useStyles = themedStyles(({ gutter }) => ({
  // A long document scrolls inside the field, which keeps the count and the error in view.
  input: { maxHeight: 240, paddingHorizontal: gutter },
}));
