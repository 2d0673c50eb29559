import Svg, { Circle, G, Line, Path, Text as SvgText } from 'react-native-svg';
import { FONTS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { chooseTicks, splitAtGaps } from './chartLayout';
import { formatMark } from './timeScale';
import { useCardWidth } from './useCardWidth';

export const SINGLES_OPACITY = 0.5;
export const CHART_HEIGHT = 140;
const MARGIN = 8;
const FONT_SIZE = 11;
const CHARACTER_WIDTH = 7;
const MAX_DOTTED_COUNT = 25;

/** Draws a result of `selectChartPoints`. A DNF is a gap. */
export default function TimeChart({ singles, averages, startIndex, lastIndex }) {
  const { colors } = useTheme();
  const width = useCardWidth();
  const ticks = chooseTicks([...singles, ...averages]);
  const left = MARGIN + CHARACTER_WIDTH * Math.max(0, ...ticks.map((ms) => formatMark(ms).length));
  const indexRange = lastIndex - startIndex;

  function getX(index) {
    const fraction = indexRange > 0 ? (index - startIndex) / indexRange : 0.5;
    return left + fraction * (width - left - MARGIN / 2);
  }

  function getY(ms) {
    const fraction = Math.min(1, (ms - ticks[0]) / (ticks.at(-1) - ticks[0]));
    return CHART_HEIGHT - MARGIN - fraction * (CHART_HEIGHT - 2 * MARGIN);
  }

  function renderSeries(points, { testID, strokeWidth, opacity, hasDots }) {
    const runs = splitAtGaps(points);
    const formatPoint = ({ index, ms }) => `${getX(index).toFixed(1)} ${getY(ms).toFixed(1)}`;
    return (
      <G opacity={opacity}>
        <Path
          testID={testID}
          d={runs.map((run) => `M${run.map(formatPoint).join('L')}`).join('')}
          fill="none"
          stroke={colors.primary}
          strokeWidth={strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {runs
          .filter((run) => hasDots || run.length === 1)
          .flat()
          .map(({ index, ms }) => (
            <Circle key={index} cx={getX(index)} cy={getY(ms)} r={2.5} fill={colors.primary} />
          ))}
      </G>
    );
  }

  return (
    <Svg width={width} height={CHART_HEIGHT}>
      {ticks.map((ms) => (
        <G key={ms} transform={`translate(0 ${getY(ms)})`}>
          <Line x1={left} x2={width} stroke={colors.border} strokeDasharray="3 3" />
          <SvgText y={4} fill={colors.mutedText} fontFamily={FONTS.regular} fontSize={FONT_SIZE}>
            {formatMark(ms)}
          </SvgText>
        </G>
      ))}
      {renderSeries(singles, {
        testID: 'singles-line',
        strokeWidth: 1.25,
        opacity: averages.length > 0 ? SINGLES_OPACITY : 1,
        hasDots: singles.length <= MAX_DOTTED_COUNT,
      })}
      {renderSeries(averages, { testID: 'average-line', strokeWidth: 2.5, opacity: 1 })}
    </Svg>
  );
}
