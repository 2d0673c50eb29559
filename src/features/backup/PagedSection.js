import { useState } from 'react';
import Button from '../../components/Button';
import Section from '../../components/Section';
import { formatNumber } from '../../puzzles/text';

const ADDED_ITEM_COUNT = 50;

/** Lists the first `pageSize` of `items`, and more on request. Draws nothing without items. */
export default function PagedSection({ title, items, pageSize, renderItem }) {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      {items.slice(0, visibleCount).map(renderItem)}
      {items.length > visibleCount && (
        <Button
          compact
          variant="text"
          label={`Show more (${formatNumber(items.length - visibleCount)} left)`}
          onPress={() => setVisibleCount(visibleCount + ADDED_ITEM_COUNT)}
        />
      )}
    </Section>
  );
}
