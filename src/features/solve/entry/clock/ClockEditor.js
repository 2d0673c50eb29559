import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../../../components/Button';
import { useHaptics } from '../../../../components/useHaptics';
import { useIsCompact } from '../../../../components/useIsCompact';
import { listSideIndices, setDial } from '../../../../puzzles/clock/dials';
import { SPACING } from '../../../../theme/tokens';
import SquareArea from '../SquareArea';
import StepGuide from '../StepGuide';
import DialPicker from './DialPicker';
import HourKeypad from './HourKeypad';
import SideCard from './SideCard';
import { STEPS } from './steps';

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
  const isCompact = useIsCompact();
  const playTick = useHaptics();
  const [chosenIndex, setChosenIndex] = useState(null);
  const { indices: sideIndices, hold, hint } = STEPS[sideIndex];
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
          {STEPS.map(({ name }, index) => (
            <SideCard
              key={name}
              dials={dials}
              sideIndex={index}
              isSelected={index === sideIndex}
              onPress={() => onSelectFace(index)}
            />
          ))}
        </View>
      )}
      {notice}
      <StepGuide hold={hold} hint={hint} />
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
  wideButton: { flexGrow: 1, flexShrink: 1 },
});
