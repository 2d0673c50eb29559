import { Path } from 'react-native-svg';
import {
  createPolygonPath,
  createStickerPath,
  measurePolygon,
  mergePathsByFill,
} from '../../rendering/polygons';
import { getGlyphColor } from '../../rendering/stickerColors';
import { useAppStore } from '../../store/useAppStore';
import { PUZZLE_BODY_COLOR } from '../../theme/tokens';
import CenteredText from './CenteredText';

// Parts of `scale`.
const STICKER_INSET = 0.022;
const LETTER_SIZE = 0.16;
const MIN_LETTER_POINTS = 7;

/** The SVG elements of piece `drawings` (see squareOneLayout.js). `scale` is half a cube's side. */
export default function SquareOnePieces({ drawings, palette, scale }) {
  const showLetters = useAppStore((store) => store.settings.showLetters);
  const stickers = drawings.flatMap((drawing) => drawing.stickers);
  const inset = STICKER_INSET * scale;
  const fontSize = Math.max(MIN_LETTER_POINTS, LETTER_SIZE * scale);
  const letteredStickers = showLetters ? stickers : [];
  const stickerPaths = mergePathsByFill(
    stickers,
    ({ code }) => palette[code].hex,
    ({ polygon }) => createStickerPath(polygon, inset),
  );

  return (
    <>
      <Path
        d={drawings.map(({ outline }) => createPolygonPath(outline)).join('')}
        fill={PUZZLE_BODY_COLOR}
        stroke={PUZZLE_BODY_COLOR}
        strokeWidth={2 * inset}
        strokeLinejoin="round"
      />
      {stickerPaths.map(({ d, fill }) => (
        <Path key={fill} d={d} fill={fill} />
      ))}
      {letteredStickers.map(({ code, polygon }, index) => (
        <CenteredText
          key={index}
          center={measurePolygon(polygon).center}
          text={palette[code].letter}
          fontSize={fontSize}
          color={getGlyphColor(palette[code].hex)}
        />
      ))}
    </>
  );
}
