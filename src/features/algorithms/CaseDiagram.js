import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import CenteredText from '../../components/diagrams/CenteredText';
import { useCrossColorCode } from '../../components/solving/useCrossColorCode';
import { getPuzzle } from '../../puzzles/catalog';
import { formatCaseTitle } from '../../puzzles/lastLayerCases';
import { memoizeFunction } from '../../puzzles/memoizeFunction';
import {
  createLinePath,
  createPolygonPath,
  createStickerPath,
  mergePathsByFill,
} from '../../rendering/polygons';
import { getGlyphColor, getPuzzleColors } from '../../rendering/stickerColors';
import { useAppStore } from '../../store/useAppStore';
import { usePalette } from '../../theme/usePalette';
import { useTheme } from '../../theme/useTheme';
import { getCaseColorMap } from './caseColors';
import {
  getDiagramWidth,
  layOutArrow,
  layOutStickers,
  layOutTopFace,
  listPieceMoves,
} from './diagramLayout';

const VIEW_BOX_SIZE = 76;

// Lengths are in sticker widths.
const SIDE_THICKNESS = 0.32;
const LETTERED_SIDE_THICKNESS = 0.7;
const LETTER_SIZE = 0.62;
const ARROW_WIDTH = 0.1;
const TOP_FACE_CORNER_RATIO = 0.1;
const TOP_COLOR_CODE = 'D';

/** Returns the geometry that all diagrams with `sideThickness` share, in view box units. */
const getTemplate = memoizeFunction((sideThickness) => {
  const scale = VIEW_BOX_SIZE / getDiagramWidth(sideThickness);
  const toView = (point) => point.map((coordinate) => VIEW_BOX_SIZE / 2 + coordinate * scale);
  return {
    scale,
    toView,
    topFacePath: createStickerPath(layOutTopFace().map(toView), 0, TOP_FACE_CORNER_RATIO),
    stickerShapes: layOutStickers(sideThickness).map(({ isSide, center, polygon }) => ({
      isSide,
      center: toView(center),
      path: createStickerPath(polygon.map(toView), 0),
    })),
  };
});

/** The last layer from above, in the user's colors, with the cross color underneath. A PLL case has arrows. */
function CaseDiagram({ lastLayerCase, size }) {
  const { colors, isDark } = useTheme();
  const palette = usePalette(getPuzzle('333'));
  const colorMap = getCaseColorMap(useCrossColorCode());
  const showLetters = useAppStore((store) => store.settings.showLetters);
  const { set, diagram } = lastLayerCase;
  const hasLetters = showLetters && set === 'PLL';
  const sideThickness = hasLetters ? LETTERED_SIDE_THICKNESS : SIDE_THICKNESS;
  const { scale, toView, topFacePath, stickerShapes } = getTemplate(sideThickness);

  const stickers = [...diagram.replace(/ /g, '')]
    .map((code, index) => ({ code, ...stickerShapes[index] }))
    .filter(({ code, isSide }) => !isSide || code !== '.');
  const getColor = (code) => palette[colorMap[code]];
  const getFill = ({ code }) => getColor(code)?.hex ?? getPuzzleColors(isDark).empty;
  const stickerPaths = mergePathsByFill(stickers, getFill, ({ path }) => path);
  const letteredStickers = hasLetters ? stickers.filter(({ isSide }) => isSide) : [];
  const arrows = set === 'PLL' ? listPieceMoves(diagram).map(layOutArrow) : [];
  const topColor = getColor(TOP_COLOR_CODE).hex;
  const arrowColor = getGlyphColor(topColor);

  return (
    <View accessible role="img" aria-label={`Diagram of ${formatCaseTitle(lastLayerCase)}`}>
      <Svg width={size} height={size} viewBox={`0 0 ${VIEW_BOX_SIZE} ${VIEW_BOX_SIZE}`}>
        {/* Fills the gaps between the top stickers, which would otherwise look like arrows. */}
        {isDark && arrows.length > 0 && <Path d={topFacePath} fill={topColor} opacity={0.75} />}
        {stickerPaths.map(({ d, fill }) => (
          <Path key={fill} d={d} fill={fill} stroke={colors.text} strokeOpacity={0.16} />
        ))}
        {letteredStickers.map((sticker) => (
          <CenteredText
            key={String(sticker.center)}
            center={sticker.center}
            text={getColor(sticker.code).letter}
            fontSize={LETTER_SIZE * scale}
            color={getGlyphColor(getFill(sticker))}
          />
        ))}
        {arrows.length > 0 && (
          <>
            <Path
              d={arrows.map(({ shaft }) => createLinePath(shaft.map(toView))).join('')}
              stroke={arrowColor}
              strokeWidth={ARROW_WIDTH * scale}
              strokeLinecap="round"
            />
            <Path
              d={arrows.map(({ head }) => createPolygonPath(head.map(toView))).join('')}
              fill={arrowColor}
            />
          </>
        )}
      </Svg>
    </View>
  );
}

export default memo(CaseDiagram);
