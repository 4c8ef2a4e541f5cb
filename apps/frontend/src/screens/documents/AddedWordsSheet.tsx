import { isBlank, oneLine } from '@desktide/shared/rules/text';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Section } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Field } from '../../components/Field';
import { XIcon } from '../../components/icons';
import { Wrap } from '../../components/layout';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';

interface Props {
  addedWords: string[];
  countMatches(word: string): number;
  onToggleWord(word: string): void;
  onClose(): void;
}

/** Masks a typed word, and lists the added words for removal. Screen readers use it in place of tapping. */
export function AddedWordsSheet({ addedWords, countMatches, onToggleWord, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const [typedText, setTypedText] = useState('');
  const [unmatchedText, setUnmatchedText] = useState<string | null>(null);

  function handleSubmit(): void {
    const word = oneLine(typedText);
    if (countMatches(word) === 0) return setUnmatchedText(typedText);
    if (!addedWords.includes(word)) onToggleWord(word);
    onClose();
  }

  return (
    <Sheet title={t('reader.words.title')} holdsTyping={typedText !== ''} onClose={onClose}>
      <Text size="small" quiet>
        {t('reader.words.hint')}
      </Text>
      <Field
        label={t('reader.words.label')}
        value={typedText}
        error={typedText === unmatchedText ? t('reader.words.notFound') : null}
        autoFocus
        autoCapitalize="none"
        autoComplete="off"
        spellCheck={false}
        onChangeText={setTypedText}
        onSubmitEditing={handleSubmit}
      />
      {addedWords.length > 0 && (
        <Section title={t('reader.words.added')}>
          <Wrap>
            {addedWords.map((word) => (
              <Chip
                key={word}
                role="button"
                icon={XIcon}
                label={word}
                aria-label={t('reader.words.remove', { word })}
                onPress={() => onToggleWord(word)}
              />
            ))}
          </Wrap>
        </Section>
      )}
      <Wrap>
        <Button grow={1} look="tinted" label={t('common.close')} onPress={onClose} />
        <Button grow={3} label={t('reader.words.add')} disabled={isBlank(typedText)} onPress={handleSubmit} />
      </Wrap>
    </Sheet>
  );
}
