import { useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import ClockSide, { getSideLayout } from '../../../../components/diagrams/ClockSide';
import { DIAL_NAMES, listSideIndices, setDial } from '../../../../puzzles/clock/dials';
import { getDialCenter } from '../../../../puzzles/clock/layout';
import ScreenReaderTarget from '../ScreenReaderTarget';
import { createDialTracker } from './dialTracker';

/** One side of the Clock. A touch selects a dial and turns its hand, which is stored on release. */
export default function DialPicker({
  dials,
  sideIndex,
  size,
  selectedIndex,
  markedIndices,
  onSelect,
  onSetDial,
}) {
  const layout = getSideLayout(size);
  const [tracker] = useState(createDialTracker);
  const [touch, setTouch] = useState(null);
  const hasHour = (someTouch) => someTouch !== null && someTouch.hour !== null;

  function showTouch(nextTouch) {
    setTouch((current) => (current?.hour === nextTouch?.hour ? current : nextTouch));
    if (nextTouch) onSelect(nextTouch.dialIndex);
  }

  const turnGesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .maxPointers(1)
    .onBegin(({ x, y }) => showTouch(tracker.beginTouch(layout, sideIndex, [x, y])))
    .onUpdate(({ x, y }) => showTouch(tracker.moveTouch(layout, [x, y])))
    .onFinalize(({ x, y }, isCompleted) => {
      if (isCompleted) tracker.moveTouch(layout, [x, y]);
      const endedTouch = tracker.endTouch();
      setTouch(null);
      if (hasHour(endedTouch)) onSetDial(endedTouch.dialIndex, endedTouch.hour);
    });

  return (
    <GestureDetector gesture={turnGesture}>
      <View collapsable={false} style={{ width: size, height: size }}>
        <ClockSide
          showNumbers
          dials={hasHour(touch) ? setDial(dials, touch.dialIndex, touch.hour) : dials}
          sideIndex={sideIndex}
          size={size}
          selectedIndex={selectedIndex}
          markedIndices={markedIndices}
        />
        {listSideIndices(sideIndex).map((index, position) => (
          <ScreenReaderTarget
            key={index}
            testID={`dial-${index}`}
            aria-label={`${DIAL_NAMES[position]} dial, ${dials[index] ?? 'blank'}`}
            aria-selected={index === selectedIndex}
            center={layout.toView(getDialCenter(index))}
            size={layout.scale}
            onActivate={() => onSelect(index)}
          />
        ))}
      </View>
    </GestureDetector>
  );
}
