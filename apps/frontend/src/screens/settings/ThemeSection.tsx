import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Section } from '../../components/Card';
import { Segments } from '../../components/Segments';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { THEME_CHOICES } from '../../stores/appearance';

export function ThemeSection(): ReactNode {
  const { t } = useTranslation();
  const { appearance } = useApp();
  const choose = useAction(appearance.choose, { toast: true, concurrent: true });
  return (
    <Section title={t('settings.theme')}>
      <Segments
        label={t('settings.theme')}
        options={THEME_CHOICES.map((id) => ({ id, label: t(`settings.themes.${id}`) }))}
        value={useStore(appearance.state).theme}
        onChange={(theme) => choose.run({ theme })}
      />
    </Section>
  );
}
