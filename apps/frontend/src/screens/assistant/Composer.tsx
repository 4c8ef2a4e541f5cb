import { countCharacters, isBlank } from '@desktide/shared/rules/text';
import { TEXT_LIMITS } from '@desktide/shared/schemas/limits';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ErrorText } from '../../components/announcedText';
import { Input } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { ArrowUpIcon } from '../../components/icons';
import { Tappable } from '../../components/Tappable';
import { radius, space, themedStyles, useTheme } from '../../theme';

interface Props {
  value: string;
  isSending: boolean;
  onChange(value: string): void;
  onSend(): void;
}

export function Composer({ value, isSending, onChange, onSend }: Props): ReactNode {
  const { t } = useTranslation();
  const { colors, wordsOnly } = useTheme();
  const styles = useStyles();
  const excessCount = countCharacters(value) - TEXT_LIMITS.chatQuestion;
  return (
    <>
      {excessCount > 0 && <ErrorText>{t('common.overLimit', { count: excessCount })}</ErrorText>}
      <View style={styles.composer}>
        <Input
          lines={1}
          scrollEnabled={!wordsOnly}
          aria-label={t('assistant.question')}
          placeholder={t('assistant.placeholder')}
          readOnly={isSending}
          value={value}
          onChangeText={onChange}
          style={[styles.input, wordsOnly ? styles.fullWidthInput : styles.inlineInput]}
        />
        <Tappable
          aria-label={t('assistant.send')}
          disabled={isSending || isBlank(value) || excessCount > 0}
          onPress={onSend}
          style={styles.sendButton}
        >
          <Icon fixed glyph={ArrowUpIcon} size={22} color={colors.onAccent} />
        </Tappable>
      </View>
    </>
  );
}

const useStyles = themedStyles(({ colors, gutter, wordsOnly }) => ({
  composer: { flexDirection: wordsOnly ? 'column' : 'row', alignItems: 'flex-end', gap: space.sm },
  input: { paddingHorizontal: gutter, borderRadius: radius.chip, backgroundColor: colors.card },
  // The height limit keeps the send button visible above the keyboard on a small phone.
  inlineInput: { flex: 1, maxHeight: 116 },
  fullWidthInput: { alignSelf: 'stretch' },
  sendButton: {
    width: 47,
    height: 47,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.accent,
  },
}));
