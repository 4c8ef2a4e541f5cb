import { tagsOf } from '@desktide/shared/rules/entryTags';
import { memo, type ReactNode } from 'react';
import { useSettled } from '../hooks/useSettled';
import { TagPills } from './tags';

interface Props {
  text: string;
  /** Tags that the user has taken off this entry. */
  removed?: string[];
}

const Found = memo(function Found({ text, removed }: Props): ReactNode {
  return <TagPills tags={tagsOf({ note: text, tagsRemoved: removed })} />;
});

/** The tags that a text earns, worked out in the pauses of typing. */
export function LiveTags({ text, removed }: Props): ReactNode {
  return <Found text={useSettled(text)} removed={removed} />;
}
