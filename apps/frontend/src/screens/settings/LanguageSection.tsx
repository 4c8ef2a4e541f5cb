import { LANGUAGES } from '@desktide/shared/content/languages';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Card';
import { Segments } from '../../components/Segments';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useLanguage } from '../../hooks/useFormats';

export function LanguageSection(): ReactNode {
  const { t } = useTranslation();
  const choose = useAction(useJournal().preferences.set, { toast: true, concurrent: true });
  return (
    <Section title={t('settings.language')}>
      <Segments
        label={t('settings.language')}
        options={LANGUAGES.map((id) => ({ id, label: t(`settings.languages.${id}`) }))}
        value={useLanguage()}
        onChange={(language) => choose.run({ language })}
      />
    </Section>
  );
}
