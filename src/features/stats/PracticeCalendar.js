import { addDays } from 'date-fns/addDays';
import { eachDayOfInterval } from 'date-fns/eachDayOfInterval';
import { format } from 'date-fns/format';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { useMemo } from 'react';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import AppText from '../../components/AppText';
import Section from '../../components/Section';
import { formatCount } from '../../puzzles/text';
import { FONTS } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { getDayRange } from '../../times/streak';
import { useCardWidth } from './useCardWidth';

const WEEKDAY_LABELS = ['M', '', 'W', '', 'F', '', 'S'];
const WEEK_LENGTH = WEEKDAY_LABELS.length;
const LABEL_SIZE = 18;
const MIN_CELL_SIZE = 18;
const CELL_GAP = 3;
const OPACITIES = [0.35, 0.55, 0.78, 1];

function listDays(solves, today, weekCount) {
  const start = addDays(startOfISOWeek(today), -WEEK_LENGTH * (weekCount - 1));
  return eachDayOfInterval({ start, end: today }).map((date) => {
    const [startIndex, endIndex] = getDayRange(solves, date);
    return { date, solveCount: endIndex - startIndex };
  });
}

/** One square per day of the recent weeks, stronger for more `solves`. */
export default function PracticeCalendar({ solves, today }) {
  const { colors } = useTheme();
  const width = useCardWidth();
  const weekCount = Math.floor((width - LABEL_SIZE) / MIN_CELL_SIZE);
  const cellSize = (width - LABEL_SIZE + CELL_GAP) / weekCount;
  const days = useMemo(() => listDays(solves, today, weekCount), [solves, today, weekCount]);
  const maxCount = Math.max(...days.map(({ solveCount }) => solveCount));
  const practiceDayCount = days.filter(({ solveCount }) => solveCount > 0).length;
  const getX = (dayIndex) => LABEL_SIZE + Math.floor(dayIndex / WEEK_LENGTH) * cellSize;
  const getY = (dayIndex) => LABEL_SIZE + (dayIndex % WEEK_LENGTH) * cellSize;
  const textStyle = { fill: colors.mutedText, fontFamily: FONTS.regular, fontSize: 11 };

  return (
    <Section title="Practice">
      <Svg aria-hidden width={width} height={LABEL_SIZE + WEEK_LENGTH * cellSize}>
        {WEEKDAY_LABELS.map((label, index) => (
          <SvgText key={index} y={getY(index) + cellSize * 0.65} {...textStyle}>
            {label}
          </SvgText>
        ))}
        {days.map(
          ({ date }, index) =>
            date.getDate() === 1 && (
              <SvgText key={index} x={Math.min(getX(index), width - 24)} y={12} {...textStyle}>
                {format(date, 'MMM')}
              </SvgText>
            ),
        )}
        {days.map(({ solveCount }, index) => (
          <Rect
            key={index}
            x={getX(index)}
            y={getY(index)}
            width={cellSize - CELL_GAP}
            height={cellSize - CELL_GAP}
            rx={4}
            fill={solveCount > 0 ? colors.primary : colors.surfaceVariant}
            opacity={OPACITIES[Math.ceil((OPACITIES.length * solveCount) / maxCount) - 1] ?? 1}
          />
        ))}
      </Svg>
      <AppText variant="secondary">
        {`${formatCount(practiceDayCount, 'day')} of practice in the last ${weekCount} weeks`}
      </AppText>
    </Section>
  );
}
