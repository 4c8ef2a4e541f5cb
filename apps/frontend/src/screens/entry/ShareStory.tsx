import type { Entry } from '@desktide/shared/schemas/records';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ShareIcon } from '../../components/icons';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useFormats } from '../../hooks/useFormats';

export function ShareStory({ reflection }: { reflection: Entry }): ReactNode {
  const { t } = useTranslation();
  const { exporter } = useJournal();
  const formats = useFormats();
  const share = useAction(() => exporter.shareStory(reflection, { t, formats }), { toast: true });
  return <Button grow={3} icon={ShareIcon} label={t('exporting.shareStory')} onPress={share.run} />;
}
