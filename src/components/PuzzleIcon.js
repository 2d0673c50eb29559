import { memo } from 'react';
import Svg, { Path } from 'react-native-svg';
import { getIcon, resolveIconColors } from '../rendering/icons';
import { getPuzzleColors } from '../rendering/stickerColors';
import { usePalette } from '../theme/usePalette';
import { useTheme } from '../theme/useTheme';

/** The solved puzzle in the user's colours. It builds no geometry, so it shows in the first frame. */
function PuzzleIcon({ puzzleId, size }) {
  const { isDark } = useTheme();
  const icon = getIcon(puzzleId);
  const paths = resolveIconColors(icon, usePalette(icon), getPuzzleColors(isDark));
  return (
    <Svg width={size} height={size} viewBox={`0 0 ${icon.size} ${icon.size}`}>
      {paths.map((attributes, index) => (
        <Path key={index} {...attributes} />
      ))}
    </Svg>
  );
}

export default memo(PuzzleIcon);
