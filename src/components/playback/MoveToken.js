import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADII } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import AppText from '../AppText';
import Touchable from '../Touchable';
import { MOVE_ROW_HEIGHT } from './moveGridLayout';

const TEXT_COLORS = { done: 'mutedText', current: 'onPrimary', upcoming: 'text' };

/** One cell of a MoveGrid. `status` is a key of TEXT_COLORS. */
function MoveToken({ move, moveIndex, status, startsStage, onPress }) {
  const { colors } = useTheme();
  const isCurrent = status === 'current';
  return (
    <Touchable
      aria-label={`Step ${moveIndex + 1}: ${move}`}
      aria-selected={isCurrent}
      style={styles.cell}
      onPress={() => onPress(moveIndex)}
    >
      {startsStage && <View style={[styles.divider, { backgroundColor: colors.mutedText }]} />}
      <View style={[styles.token, isCurrent && { backgroundColor: colors.primary }]}>
        <AppText variant="notation" color={TEXT_COLORS[status]} numberOfLines={1}>
          {move}
        </AppText>
      </View>
    </Touchable>
  );
}

export default memo(MoveToken);

const styles = StyleSheet.create({
  cell: { flex: 1, height: MOVE_ROW_HEIGHT, alignItems: 'center', justifyContent: 'center' },
  divider: { position: 'absolute', left: 0, width: 1, height: 20, opacity: 0.4 },
  token: {
    minWidth: 34,
    height: 34,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.token,
  },
});
