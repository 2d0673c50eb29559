import { FlashList } from '@shopify/flash-list';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import { SPACING } from '../../theme/tokens';
import TimeRow from './TimeRow';
import { createTimeRows, formatDay } from './timeRows';

// FlashList keeps a layout for every row, so a long history is handed to it page by page.
const PAGE_SIZE = 600;

/** The date-ordered `entries` by day, newest first, under `header`. */
export default function TimeList({ entries, bestEntry, today, header, onOpen }) {
  const [entryCount, setEntryCount] = useState(PAGE_SIZE);
  const rows = useMemo(() => createTimeRows(entries, entryCount), [entries, entryCount]);

  function renderRow({ item }) {
    if (item.type === 'times') {
      return <TimeRow entries={item.entries} bestEntry={bestEntry} onOpen={onOpen} />;
    }
    return (
      <AppText role="heading" variant="label" style={styles.day}>
        {formatDay(item.date, today)}
      </AppText>
    );
  }

  return (
    <FlashList
      data={rows}
      renderItem={renderRow}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={styles.content}
      onEndReachedThreshold={2}
      onEndReached={() => entryCount < entries.length && setEntryCount(entryCount + PAGE_SIZE)}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.screen },
  day: { paddingVertical: SPACING.smallGap },
});
