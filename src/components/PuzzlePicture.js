import { useMemo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { createPicture } from '../rendering/picture';
import PuzzleBackdrop from '../rendering/PuzzleBackdrop';
import { getPuzzleColors } from '../rendering/stickerColors';
import { useAppStore } from '../store/useAppStore';
import { usePalette } from '../theme/usePalette';
import { useTheme } from '../theme/useTheme';

/**
 * A still drawing of `state`, optionally at `fraction` of `move`. It needs no GL context. A
 * `decorative` one has no letters, whatever the settings.
 */
export default function PuzzlePicture({
  puzzle,
  state,
  size,
  move,
  fraction,
  dimmedIndices,
  shadow = false,
  decorative = false,
}) {
  const { isDark } = useTheme();
  const palette = usePalette(puzzle);
  const showLetters = useAppStore((store) => store.settings.showLetters) && !decorative;
  const { paths, groundY } = useMemo(
    () =>
      createPicture(puzzle, {
        state,
        size,
        move,
        fraction,
        palette,
        puzzleColors: getPuzzleColors(isDark),
        dimmedIndices,
        shadow,
        showLetters,
      }),
    [puzzle, state, size, move, fraction, palette, isDark, dimmedIndices, shadow, showLetters],
  );

  return (
    <Svg width={size} height={size}>
      {shadow && <PuzzleBackdrop size={size} groundY={groundY} isDark={isDark} />}
      {paths.map((attributes, index) => (
        <Path key={index} {...attributes} />
      ))}
    </Svg>
  );
}
