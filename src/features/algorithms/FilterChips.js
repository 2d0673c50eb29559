import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import { SPACING } from '../../theme/tokens';
import { FILTERS } from './caseFilters';

/** One chip per case filter, in a row that scrolls over the side padding of its Screen. */
export default function FilterChips({ isSelected, isDisabled, onSelect }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={styles.chips}
    >
      {FILTERS.map(({ id, label }) => (
        <Chip
          key={id}
          label={label}
          selected={isSelected(id)}
          disabled={isDisabled?.(id)}
          onPress={() => onSelect(id)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { marginHorizontal: -SPACING.screen },
  chips: { gap: 6, paddingHorizontal: SPACING.screen },
});
