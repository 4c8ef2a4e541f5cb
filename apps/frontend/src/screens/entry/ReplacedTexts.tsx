import { dayOf } from '@desktide/shared/rules/days';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card, RowCard } from '../../components/Card';
import { Undo2Icon } from '../../components/icons';
import { Stack } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { FailureNotice } from '../../components/Notice';
import { Sheet } from '../../components/Sheet';
import { Text } from '../../components/Text';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';
import { useDayName, useFormats } from '../../hooks/useFormats';
import { useQuery } from '../../hooks/useQuery';
import { useSaved } from '../../hooks/useSaved';
import { dotted } from '../../i18n/entryWords';
import type { ReplacedText } from '../../stores/replacedTexts';

/** Offers back what the entry said before another device changed it. */
export function ReplacedTexts({ entryId }: { entryId: string }): ReactNode {
  const { t } = useTranslation();
  const formats = useFormats();
  const dayName = useDayName();
  const saved = useSaved();
  const { replacedTexts } = useJournal();
  const texts = useQuery(replacedTexts.of(entryId));
  const [open, setOpen] = useState(false);
  const close = (): void => setOpen(false);
  const restore = useAction(async (text: ReplacedText) => {
    await replacedTexts.restore(entryId, text);
    close();
    saved();
  });
  if (!texts?.length) return null;

  return (
    <>
      <RowCard>
        <ListRow
          icon={Undo2Icon}
          title={t('sync.replaced.title')}
          detail={t('sync.replaced.why')}
          onPress={() => setOpen(true)}
        />
      </RowCard>
      {open && (
        <Sheet title={t('sync.replaced.title')} onClose={close}>
          <Text quiet>{t('sync.replaced.text')}</Text>
          {texts.map((replaced) => (
            <Card key={`${replaced.field} ${replaced.text}`}>
              <Stack gap="xs">
                <Text size="small" quiet>
                  {dotted(
                    t(`sync.replaced.fields.${replaced.field}`),
                    dayName(dayOf(replaced.replacedAt)),
                    formats.time(replaced.replacedAt),
                  )}
                </Text>
                <Text selectable>{replaced.text}</Text>
              </Stack>
              <Button
                look="tinted"
                icon={Undo2Icon}
                label={t('sync.replaced.restore')}
                onPress={() => restore.run(replaced)}
              />
            </Card>
          ))}
          <FailureNotice failure={restore.failure} />
          <Button look="tinted" label={t('common.close')} onPress={close} />
        </Sheet>
      )}
    </>
  );
}
