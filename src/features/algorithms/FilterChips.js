import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../../components/Chip';
import { FILTERS } from './caseFilters';

/** One chip per case filter. */
export default function FilterChips({ isSelected, isDisabled, onSelect }) {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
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

const styles = StyleSheet.create({ chips: { gap: 6 } });
