import { editsOf } from '@desktide/shared/rules/forms';
import { isBlank } from '@desktide/shared/rules/text';
import type { Body, Item } from '@desktide/shared/schemas/records';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { ScrollView } from 'react-native';
import { Button, IconButton } from '../../components/Button';
import { Header } from '../../components/Header';
import { TrashIcon } from '../../components/icons';
import { FailureNotice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { useAction } from '../../hooks/useAction';
import { useApp } from '../../hooks/useApp';
import { useDelete } from '../../hooks/useDelete';
import { useLeaveGuard } from '../../hooks/useLeaveGuard';
import { useOnce } from '../../hooks/useQuery';
import { useSaved } from '../../hooks/useSaved';
import type { Collection, CollectionType } from '../../stores/collection';

interface Props<T extends CollectionType> {
  collection: Collection<T>;
  /** Left out for a new record. */
  id?: string;
  blank: Body<T>;
  /** Returns the required text. While it is blank, Save sets `nameError` instead of saving. */
  getName(form: Item<T>): string;
  /** Disables Save. The field in question must show the error. */
  hasFieldError(form: Item<T>): boolean;
  children(form: Item<T>, change: (fields: Partial<Body<T>>) => void, nameError: string | null): ReactNode;
}

/** The screen on which a milestone or a skill is added, edited or deleted. */
export function RecordForm<T extends CollectionType>(props: Props<T>): ReactNode {
  const { t } = useTranslation();
  const { services } = useApp();
  const { collection, id, blank } = props;
  const type: CollectionType = collection.type;
  const title = t(id ? `${type}.title` : `${type}.new`);
  const initial = useOnce(
    async () => (id && (await collection.get(id))) || { ...blank, id: services.newId() },
  );
  return initial ? (
    <OpenForm {...props} title={title} initial={initial} />
  ) : (
    <Screen header={<Header closes title={title} />} />
  );
}

function OpenForm<T extends CollectionType>({
  collection,
  id,
  title,
  initial,
  getName,
  hasFieldError,
  children,
}: Props<T> & { title: string; initial: Item<T> }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const saved = useSaved();
  const [form, setForm] = useState(initial);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const scrollRef = useRef<ScrollView>(null);
  const isNameBlank = isBlank(getName(form));
  const release = useLeaveGuard(Object.keys(editsOf(form, initial)).length > 0);
  const type: CollectionType = collection.type;

  const save = useAction(
    async () => {
      await collection.save(form, initial);
      release();
      saved();
      if (navigation.isFocused()) navigation.goBack();
    },
    { once: true },
  );
  const remove = useDelete({ title: t(`${type}.delete`), message: t('entry.delete.message') }, async () => {
    await collection.remove(form.id);
    release();
  });

  function handleSubmit(): void {
    setIsSubmitted(true);
    if (isNameBlank) scrollRef.current?.scrollTo({ y: 0, animated: false });
    else save.run();
  }

  const nameError = isSubmitted && isNameBlank ? t(`${type}.nameMissing`) : null;
  return (
    <Screen
      ref={scrollRef}
      header={
        <Header
          closes
          title={title}
          actions={
            form.id === id && <IconButton icon={TrashIcon} label={t('common.delete')} onPress={remove} />
          }
        />
      }
      footer={
        <>
          <FailureNotice failure={save.failure} />
          <Button
            label={t('common.save')}
            disabled={hasFieldError(form)}
            busy={save.busy}
            onPress={handleSubmit}
          />
        </>
      }
    >
      {children(form, (fields) => setForm((current) => ({ ...current, ...fields })), nameError)}
    </Screen>
  );
}
