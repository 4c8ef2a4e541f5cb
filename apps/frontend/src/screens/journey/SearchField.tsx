import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../../components/Button';
import { Input } from '../../components/Field';
import { Icon } from '../../components/Icon';
import { SearchIcon, XIcon } from '../../components/icons';
import { Row } from '../../components/layout';
import { radius, themedStyles, useTheme } from '../../theme';

export function SearchField({ value, onChange }: { value: string; onChange(text: string): void }): ReactNode {
  const { t } = useTranslation();
  const { wordsOnly, cramped } = useTheme();
  const styles = useStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Row gap="sm" style={[styles.frame, focused && styles.focused]}>
      {!wordsOnly && <Icon glyph={SearchIcon} />}
      <Input
        aria-label={t('journey.search.label')}
        placeholder={t(cramped ? 'journey.search.short' : 'journey.search.label')}
        returnKeyType="search"
        autoCapitalize="none"
        value={value}
        onChangeText={onChange}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={styles.input}
      />
      {value !== '' && (
        <IconButton icon={XIcon} label={t('journey.search.clear')} onPress={() => onChange('')} />
      )}
    </Row>
  );
}

const useStyles = themedStyles(({ colors, gutter }) => ({
  frame: {
    paddingLeft: gutter,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.accent },
  input: { flex: 1, minWidth: 0 },
}));
