import { normalizeDocumentText } from '@desktide/shared/rules/documentFile';
import { createPreviewBuilder, splitIntoRows } from '@desktide/shared/rules/maskPreview';
import { fitsLimit } from '@desktide/shared/rules/text';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { ParseKeys } from 'i18next';
import { useCallback, useMemo, useState, type Dispatch, type ReactNode, type SetStateAction } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { LiveText } from '../../components/announcedText';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Card';
import { Header } from '../../components/Header';
import { CircleAlertIcon, EyeOffIcon, Undo2Icon } from '../../components/icons';
import { Stack, Wrap } from '../../components/layout';
import { FailureNotice, Notice } from '../../components/Notice';
import { ScreenFrame, useScrollProps } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAiRequest, type AiRequest } from '../../hooks/useAiRequest';
import { useBackButton } from '../../hooks/useBackButton';
import { radius, space, themedStyles, useTheme } from '../../theme';
import { AddedWordsSheet } from './AddedWordsSheet';
import type { DocumentInput } from './InputStep';
import { MaskCounts } from './MaskCounts';
import { MaskedLine } from './MaskedLine';
import { StepHeading } from './StepHeading';

interface Props {
  input: DocumentInput;
  addedWords: string[];
  setAddedWords: Dispatch<SetStateAction<string[]>>;
  onSend(maskedText: string): Promise<void>;
  onBack(): void;
}

export function PreviewStep({ input, addedWords, setAddedWords, onSend, onBack }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const scrollProps = useScrollProps();
  const { cramped } = useTheme();
  const sendRequest = useAiRequest(onSend);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const { buildPreview, countMatches } = useMemo(
    () =>
      createPreviewBuilder({
        kind: input.kind,
        text: normalizeDocumentText(input.text),
        likelyName: input.file?.likelyName,
      }),
    [input],
  );
  const { segments, maskedText } = useMemo(() => buildPreview(addedWords), [buildPreview, addedWords]);
  const rows = useMemo(() => splitIntoRows(segments), [segments]);
  // A label can be longer than the text that it replaces.
  const isTooLong = !fitsLimit(maskedText, TEXT_LIMITS.document);
  const lastWord = addedWords.at(-1);
  // While the request runs, the preview must keep showing the text that was confirmed.
  const isLocked = sendRequest.busy;

  const toggleWord = useCallback(
    (word: string) => {
      if (isLocked) return;
      setAddedWords((words) =>
        words.includes(word) ? words.filter((other) => other !== word) : [...words, word],
      );
    },
    [isLocked, setAddedWords],
  );
  useBackButton(!isLocked, onBack);

  const backButton = (
    <Button grow={1} look="tinted" label={t('common.back')} disabled={isLocked} onPress={onBack} />
  );
  // With large text only the main button stays pinned, which leaves room to read.
  const footer = (
    <>
      {isTooLong && <Notice tint="danger" icon={CircleAlertIcon} text={t('reader.preview.tooLong')} />}
      <FailureNotice failure={sendRequest.failure} />
      {!cramped && lastWord !== undefined && (
        <Wrap apart gap="none">
          <LiveText size="small" quiet>
            {t('reader.preview.masked', { word: lastWord, count: countMatches(lastWord) })}
          </LiveText>
          <Button
            look="link"
            icon={Undo2Icon}
            label={t('reader.preview.undo')}
            disabled={isLocked}
            onPress={() => toggleWord(lastWord)}
          />
        </Wrap>
      )}
      <Wrap>
        {!cramped && backButton}
        <Button
          grow={4}
          label={t(getSendLabelKey(sendRequest))}
          disabled={isTooLong || sendRequest.isUnavailable}
          busy={sendRequest.isSending}
          onPress={() => sendRequest.run(maskedText)}
        />
      </Wrap>
    </>
  );

  return (
    <ScreenFrame header={<Header closes title={t('reader.title')} />} footer={footer}>
      <FlatList
        {...scrollProps}
        contentContainerStyle={[scrollProps.contentContainerStyle, styles.list]}
        ListHeaderComponent={
          <Stack gap="sm">
            <StepHeading stepNumber={2} title={t('reader.preview.heading')} />
            <Text size="small" quiet>
              {t('reader.preview.hint')}
            </Text>
            {cramped && backButton}
            <Button
              look="link"
              icon={EyeOffIcon}
              label={t('reader.preview.typeWord')}
              disabled={isLocked}
              onPress={() => setIsSheetOpen(true)}
            />
            <Stack style={styles.cardTop}>
              <MaskCounts segments={segments} />
              <Divider />
            </Stack>
          </Stack>
        }
        data={rows}
        renderItem={({ item }) => <MaskedLine segments={item} onToggleWord={toggleWord} />}
        ListFooterComponent={<View style={styles.cardBottom} />}
        initialNumToRender={20}
        windowSize={7}
      />
      {isSheetOpen && (
        <AddedWordsSheet
          addedWords={addedWords}
          countMatches={countMatches}
          onToggleWord={toggleWord}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}

function getSendLabelKey({ isSending, isUnavailable, failure }: AiRequest<[string]>): ParseKeys {
  if (isSending) return 'reader.preview.sending';
  return failure && !isUnavailable ? 'common.retry' : 'reader.preview.send';
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  list: { gap: 0 },
  cardTop: {
    paddingTop: space.md,
    paddingBottom: space.sm,
    paddingHorizontal: gutter,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.card,
  },
  cardBottom: {
    height: radius.card,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
    backgroundColor: colors.card,
  },
}));
