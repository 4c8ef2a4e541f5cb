import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useApp } from '../hooks/useApp';
import { Button } from './Button';
import { RowCard } from './Card';
import { Stack } from './layout';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

/** Shows the question that the dialogs store holds. */
export function DialogHost(): ReactNode {
  const { t } = useTranslation();
  const { asked } = useStore(useApp().dialogs.state);
  if (!asked) return null;
  const dismiss = (): void => asked.answer(null);
  return (
    <Sheet title={asked.title} onClose={dismiss}>
      {asked.message ? <Text quiet>{asked.message}</Text> : null}
      {asked.items && (
        <RowCard>
          {asked.items.map((item) => (
            <ListRow key={item.title} {...item} />
          ))}
        </RowCard>
      )}
      <Stack gap="sm">
        {asked.answers.map(({ id, label, look }) => (
          <Button key={id} label={label} look={look} onPress={() => asked.answer(id)} />
        ))}
        <Button look="tinted" label={asked.cancelLabel ?? t('common.cancel')} onPress={dismiss} />
      </Stack>
    </Sheet>
  );
}
