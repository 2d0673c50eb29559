import { memo } from 'react';
import { MOVE_SECONDS_RANGE } from '../../store/documents/settings';
import { useAppStore } from '../../store/useAppStore';
import SliderRow from '../SliderRow';

function SpeedSlider({ inline = true }) {
  const moveSeconds = useAppStore((store) => store.settings.moveSeconds);
  const updateSettings = useAppStore((store) => store.updateSettings);
  return (
    <SliderRow
      inline={inline}
      label="Speed"
      valueText={`${moveSeconds.toFixed(2)} s per move`}
      range={MOVE_SECONDS_RANGE}
      value={moveSeconds}
      onChange={(value) => updateSettings({ moveSeconds: value })}
    />
  );
}

export default memo(SpeedSlider);
