import { CATALOGUE_IDS, type ReadyMade } from '@desktide/shared/content/catalogue/topics';
import { underWay } from '@desktide/shared/rules/topics';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { RowCard } from '../../components/Card';
import { SproutIcon } from '../../components/icons';
import { Sheet } from '../../components/Sheet';
import { ReadyMadeRow } from '../../components/topics/rows';
import { useJournal } from '../../hooks/useApp';
import { useQuery } from '../../hooks/useQuery';

export function CataloguePicker({ onPick }: { onPick(choice: ReadyMade): void }): ReactNode {
  const { t } = useTranslation();
  const topics = useQuery(useJournal().topics.all) ?? [];
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  return (
    <>
      <Button look="link" icon={SproutIcon} label={t('practice.form.browse')} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={t('practice.form.readyMade')} onClose={close}>
          <RowCard>
            {CATALOGUE_IDS.map((catalogueId) => (
              <ReadyMadeRow
                key={catalogueId}
                catalogueId={catalogueId}
                detail={underWay(topics, catalogueId) && t('practice.form.underWay')}
                onPress={() => {
                  onPick({ catalogueId });
                  close();
                }}
              />
            ))}
          </RowCard>
          <Button look="tinted" label={t('common.cancel')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
