import { StyleSheet, View } from 'react-native';
import AppText from '../../../components/AppText';
import Touchable from '../../../components/Touchable';
import { formatMoveCount } from '../../../puzzles/text';
import { RADII } from '../../../theme/tokens';
import { useTheme } from '../../../theme/useTheme';

/** The table's words must fit five columns at 320 pt. The stage list repeats them at full scale. */
export const SMALL_TEXT_PROPS = { maxFontSizeMultiplier: 1.1 };

/** `cell` is `{ moveCount, flag, isLowest }`, or null for a stage that the method does not have. */
export default function CountCell({ title, cell, isTotal, onPress }) {
  const { colors } = useTheme();
  if (!cell) {
    return (
      <View style={styles.cell}>
        <AppText aria-hidden color="mutedText">
          –
        </AppText>
      </View>
    );
  }

  const { moveCount, flag, isLowest } = cell;
  const label = [title, formatMoveCount(moveCount), flag, isLowest && 'fewest'].filter(Boolean);
  const lowestStyle = { backgroundColor: colors.successContainer, borderColor: colors.success };
  return (
    <Touchable aria-label={label.join(', ')} style={styles.cell} onPress={onPress}>
      <View style={[styles.count, isLowest && lowestStyle]}>
        <AppText
          variant={isTotal ? 'title' : 'strong'}
          color={isLowest ? 'success' : 'text'}
          align="center"
        >
          {moveCount}
        </AppText>
      </View>
      {flag && (
        <AppText
          variant="caption"
          color="primary"
          align="center"
          {...SMALL_TEXT_PROPS}
          style={styles.flag}
        >
          {flag}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // Aligned to the top, so that a flag does not move its count out of line with the row.
  cell: { flex: 1, minHeight: 50, alignItems: 'center', paddingTop: 13, paddingBottom: 6 },
  count: { minWidth: 40, borderWidth: 1, borderColor: 'transparent', borderRadius: RADII.pill },
  flag: { paddingHorizontal: 3, fontSize: 11, lineHeight: 14 },
});
