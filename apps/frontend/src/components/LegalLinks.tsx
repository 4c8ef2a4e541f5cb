import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAction } from '../hooks/useAction';
import { useApp } from '../hooks/useApp';
import { useLanguage } from '../hooks/useFormats';
import { space } from '../theme';
import { Button } from './Button';
import { Wrap } from './layout';

const PAGES = ['privacy', 'terms'] as const;

export function LegalLinks(): ReactNode {
  const { t } = useTranslation();
  const { openPage, serverUrl } = useApp().services;
  const language = useLanguage();
  const open = useAction(openPage, { toast: true });
  return (
    <Wrap gap="none" style={styles.links}>
      {PAGES.map((page) => (
        <Button
          key={page}
          look="link"
          label={t(`common.legal.${page}`)}
          onPress={() => open.run(`${serverUrl}/${page}?lang=${language}`)}
        />
      ))}
    </Wrap>
  );
}

const styles = StyleSheet.create({ links: { justifyContent: 'center', columnGap: space.lg } });
