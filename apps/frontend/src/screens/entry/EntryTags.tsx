import { isTag, TAGS, type Tag } from '@desktide/shared/content/tags';
import { passagesOf, pickedTag } from '@desktide/shared/rules/entryTags';
import type { Entry } from '@desktide/shared/schemas/records';
import type { TFunction } from 'i18next';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '../../components/Button';
import { RowCard, Section } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { PlusIcon, XIcon } from '../../components/icons';
import { Wrap } from '../../components/layout';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { TAG_ICONS, TagTile } from '../../components/tags';
import { useAction } from '../../hooks/useAction';
import { useJournal } from '../../hooks/useApp';

/** The entry's tags, why each is there, and the means to correct them. */
export function EntryTags({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { entries } = useJournal();
  const [adding, setAdding] = useState(false);
  const correct = useAction((tag: Tag, belongs: boolean) => entries.correctTag(entry.id, tag, belongs), {
    toast: true,
    concurrent: true,
  });

  function add(tag: Tag): void {
    correct.run(tag, true);
    setAdding(false);
  }

  return (
    <Section title={t('entry.tags.title')}>
      <RowCard>
        {reasonsOf(t, entry).map(({ tag, reason }) => (
          <ListRow
            key={tag}
            leading={<TagTile tag={tag} />}
            title={t(`tags.${tag}`)}
            detail={reason}
            trailing={
              <IconButton
                icon={XIcon}
                label={t('entry.tags.remove', { tag: t(`tags.${tag}`) })}
                onPress={() => correct.run(tag, false)}
              />
            }
          />
        ))}
      </RowCard>
      <Button look="link" icon={PlusIcon} label={t('entry.tags.add')} onPress={() => setAdding(true)} />
      {adding && (
        <Sheet title={t('entry.tags.add')} onClose={() => setAdding(false)}>
          <Wrap>
            {TAGS.filter((tag) => !entry.tags.includes(tag)).map((tag) => (
              <Chip
                key={tag}
                role="button"
                icon={TAG_ICONS[tag]}
                label={t(`tags.${tag}`)}
                onPress={() => add(tag)}
              />
            ))}
          </Wrap>
          <Button look="tinted" label={t('common.cancel')} onPress={() => setAdding(false)} />
        </Sheet>
      )}
    </Section>
  );
}

function reasonsOf(t: TFunction, entry: Entry): { tag: Tag; reason: string }[] {
  const passages = passagesOf(entry);

  function reasonFor(tag: Tag): string {
    const words = passages
      .filter((passage) => passage.tag === tag)
      .flatMap(({ text, spans }) => spans.map(({ start, end }) => `“${text.slice(start, end)}”`));
    if (words.length > 0) return t('entry.tags.written', { words: [...new Set(words)].join(', ') });
    if (pickedTag(entry) === tag) return t(`entry.tags.picked.${entry.kind}`);
    return t(entry.tagsAdded?.includes(tag) ? 'entry.tags.added' : 'entry.tags.read');
  }

  return entry.tags.filter(isTag).map((tag) => ({ tag, reason: reasonFor(tag) }));
}
