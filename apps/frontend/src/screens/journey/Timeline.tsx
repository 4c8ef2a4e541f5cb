import { searchFor } from '@desktide/shared/rules/search';
import type { TimelineFilter } from '@desktide/shared/rules/timeline';
import { useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Loading } from '../../components/EmptyState';
import { Stack } from '../../components/layout';
import { useScrollProps } from '../../components/Screen';
import { useSettled } from '../../hooks/useSettled';
import { searchLabels } from '../../i18n/searchLabels';
import { space } from '../../theme';
import { FilterChips } from './FilterChips';
import { NothingFound } from './NothingFound';
import { SearchField } from './SearchField';
import { TimelineRow } from './TimelineRow';
import { useTimeline } from './useTimeline';

const TYPING_PAUSE_MS = 150;

interface Props {
  /** When false only the children show, and the search and the filter wait for the timeline's return. */
  shown: boolean;
  /** They scroll away above the timeline. */
  children: ReactNode;
}

export function Timeline({ shown, children }: Props): ReactNode {
  const { t } = useTranslation();
  const scroll = useScrollProps();
  const [typed, setTyped] = useState('');
  const [filter, setFilter] = useState<TimelineFilter>('all');
  const query = useSettled(typed.trim(), TYPING_PAUSE_MS);
  const view = useMemo(
    () => ({ filter, query, search: searchFor(query, () => searchLabels(t)) }),
    [filter, query, t],
  );
  const { loaded, more } = useTimeline(view);
  const items = shown ? loaded?.items : undefined;

  function showAll(): void {
    setTyped('');
    setFilter('all');
  }

  const ending =
    !loaded || loaded.hasMore ? (
      <Loading />
    ) : loaded.items.length === 0 ? (
      <NothingFound {...loaded.view} onShowAll={showAll} />
    ) : null;

  return (
    <FlatList
      {...scroll}
      contentContainerStyle={[scroll.contentContainerStyle, styles.list]}
      ListHeaderComponent={
        <Stack style={styles.top}>
          {children}
          {shown && <SearchField value={typed} onChange={setTyped} />}
          {shown && <FilterChips value={filter} onChange={setFilter} />}
        </Stack>
      }
      ListFooterComponent={shown ? ending : null}
      data={items}
      keyExtractor={({ record }) => record.id}
      renderItem={({ item, index }) => (
        <TimelineRow
          item={item}
          query={loaded?.view.query ?? ''}
          startsDay={items?.[index - 1]?.day !== item.day}
        />
      )}
      initialNumToRender={6}
      windowSize={7}
      onEndReached={shown ? more : undefined}
    />
  );
}

const styles = StyleSheet.create({
  // The rows touch, so that the rail runs through them unbroken.
  list: { gap: 0 },
  top: { marginBottom: space.lg },
});
