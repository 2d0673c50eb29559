import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../theme/tokens';

/** A FlashList of cards, which extends over the side padding of its Screen. */
export default function CaseList({ renderCard, ...listProps }) {
  return (
    <View style={styles.list}>
      <FlashList
        renderItem={({ item }) => <View style={styles.cell}>{renderCard(item)}</View>}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        {...listProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flex: 1, marginHorizontal: -SPACING.screen },
  cell: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.smallGap },
});
