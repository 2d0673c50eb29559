import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../../components/AppText';
import Button from '../../../../components/Button';
import Card from '../../../../components/Card';
import ClockSide from '../../../../components/diagrams/ClockSide';
import { useHaptics } from '../../../../components/useHaptics';
import { useIsCompact } from '../../../../components/useIsCompact';
import { listSideIndices, setDial } from '../../../../puzzles/clock/dials';
import { SPACING } from '../../../../theme/tokens';
import { useTheme } from '../../../../theme/useTheme';
import SquareArea from '../SquareArea';
import StepGuide from '../StepGuide';
import DialPicker from './DialPicker';
import HourKeypad from './HourKeypad';

const THUMBNAIL_SIZE = 64;
const SIDES = [
  {
    name: 'Front',
    hold: 'Either side facing you, 12 o’clock on top',
    hint: 'Tap or drag a dial to point its hand, or pick its number below. 0 is straight up.',
  },
  {
    name: 'Back',
    hold: 'Flip it like a page, 12 o’clock still on top',
    hint: 'The corner dials mirror the front ones, so setting one also sets its partner.',
  },
];

/** Returns the first blank dial of a side after `startIndex`, wrapping round, or undefined. */
function findBlankIndex(dials, sideIndex, startIndex = -1) {
  const blankIndices = listSideIndices(sideIndex).filter(
    (index) => dials[index] === null && index !== startIndex,
  );
  return blankIndices.find((index) => index > startIndex) ?? blankIndices[0];
}

/** Enters the dials one side at a time. editors.js describes the props. */
export default function ClockEditor({
  state: { dials },
  faceIndex: sideIndex,
  markedIndices,
  notice,
  solveButton,
  onEdit,
  onSelectFace,
}) {
  const { colors } = useTheme();
  const isCompact = useIsCompact();
  const playTick = useHaptics();
  const [chosenIndex, setChosenIndex] = useState(null);
  const sideIndices = listSideIndices(sideIndex);
  const selectedIndex = sideIndices.includes(chosenIndex)
    ? chosenIndex
    : (findBlankIndex(dials, sideIndex) ?? sideIndices[0]);

  function commitDial(dialIndex, hour) {
    playTick();
    onEdit((state) => ({ ...state, dials: setDial(state.dials, dialIndex, hour) }));
  }

  function enterHour(hour) {
    commitDial(selectedIndex, hour);
    setChosenIndex(findBlankIndex(dials, sideIndex, selectedIndex) ?? selectedIndex);
  }

  return (
    <>
      {!isCompact && (
        <View style={styles.row}>
          {SIDES.map(({ name }, index) => {
            const count = listSideIndices(index).filter((i) => dials[i] !== null).length;
            const progress = `${count} of ${sideIndices.length} set`;
            return (
              <Card
                key={name}
                aria-label={`${name}, ${progress}`}
                aria-selected={index === sideIndex}
                style={[styles.side, index === sideIndex && { borderColor: colors.primary }]}
                onPress={() => onSelectFace(index)}
              >
                <ClockSide dials={dials} sideIndex={index} size={THUMBNAIL_SIZE} />
                <View style={styles.fill}>
                  <AppText variant="strong">{name}</AppText>
                  <AppText variant="secondary">{progress}</AppText>
                </View>
              </Card>
            );
          })}
        </View>
      )}
      {notice}
      <StepGuide {...SIDES[sideIndex]} />
      <SquareArea
        renderContent={(size) => (
          <DialPicker
            dials={dials}
            sideIndex={sideIndex}
            size={size}
            selectedIndex={selectedIndex}
            markedIndices={markedIndices}
            onSelect={setChosenIndex}
            onSetDial={commitDial}
          />
        )}
      />
      <HourKeypad selectedHour={dials[selectedIndex]} onSelect={enterHour} />
      <View style={styles.row}>
        <Button
          label="Other side"
          icon="flip-horizontal"
          variant="secondary"
          style={styles.wideButton}
          onPress={() => onSelectFace(1 - sideIndex)}
        />
        {solveButton}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.smallGap },
  side: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.smallGap,
    padding: SPACING.smallGap,
  },
  fill: { flex: 1 },
  wideButton: { flexGrow: 1, flexShrink: 1 },
});
