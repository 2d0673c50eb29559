import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import PuzzlePicture from '../../components/PuzzlePicture';
import { getPuzzle } from '../../puzzles/catalog';
import { CENTER_STICKERS } from '../../solvers/cube/cubeLayout';
import { useTheme } from '../../theme/useTheme';
import { SCAN_PUZZLE_ID } from './scanSteps';

/** Arrows around the cube, in a 100 by 100 view box. */
const ARROW_PATHS = {
  left: 'M94 76Q56 108 8 80M8 80l4 13M8 80l14 -2',
  down: 'M44 5Q0 8 7 60M7 60l-5 -12M7 60l8 -10',
};
const CUBE_RATIO = 0.8;

/** The centres of `heldState`, with an arrow for the turn in `direction` that leads to it. */
export default function TurnPicture({ heldState, direction, size }) {
  const { colors } = useTheme();
  const centerState = useMemo(
    () => ({
      ...heldState,
      stickers: heldState.stickers.map((code, index) =>
        CENTER_STICKERS.includes(index) ? code : null,
      ),
    }),
    [heldState],
  );
  return (
    <View style={[styles.picture, { width: size, height: size }]}>
      <PuzzlePicture
        puzzle={getPuzzle(SCAN_PUZZLE_ID)}
        state={centerState}
        size={size * CUBE_RATIO}
      />
      {direction && (
        <Svg width={size} height={size} viewBox="0 0 100 100" style={StyleSheet.absoluteFill}>
          <Path
            d={ARROW_PATHS[direction]}
            fill="none"
            stroke={colors.primary}
            strokeWidth={4}
            strokeLinecap="round"
          />
        </Svg>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ picture: { alignItems: 'center', justifyContent: 'center' } });
