import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../components/AppText';
import PuzzlePicture from '../../components/PuzzlePicture';
import { SPACING } from '../../theme/tokens';

const PICTURE_SIZE = 60;
const PICTURE_TURN_FRACTION = 0.25;

/** `move` in notation and in words. With `showsPicture`, it is drawn part-way through its turn. */
function NotationRow({ puzzle, move, showsPicture }) {
  const solvedState = useMemo(() => puzzle.createSolvedState(), [puzzle]);
  return (
    <View style={styles.row}>
      <View style={styles.picture}>
        {showsPicture && (
          <PuzzlePicture
            puzzle={puzzle}
            state={solvedState}
            size={PICTURE_SIZE}
            move={move}
            fraction={PICTURE_TURN_FRACTION}
          />
        )}
      </View>
      <View style={styles.texts}>
        <AppText variant="notation" color="primary">
          {move}
        </AppText>
        <AppText variant="secondary" color="text">
          {puzzle.describeMove(move)}
        </AppText>
      </View>
    </View>
  );
}

export default memo(NotationRow);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.gap },
  picture: { width: PICTURE_SIZE, height: PICTURE_SIZE },
  texts: { flex: 1 },
});
