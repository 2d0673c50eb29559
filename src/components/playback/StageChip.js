import { memo } from 'react';
import Chip from '../Chip';

const APPEARANCES = {
  skipped: { icon: 'debug-step-over', tone: 'primary' },
  done: { icon: 'check', tone: 'success' },
  current: { selected: true },
  upcoming: {},
};

/** `status` is a key of APPEARANCES. `onMeasure` receives `stageIndex` and the chip's x offset. */
function StageChip({ stage, stageIndex, moveCount, status, onMeasure, onSeek }) {
  const suffix = status === 'skipped' ? 'skipped' : moveCount;
  return (
    <Chip
      label={suffix ? `${stage.name} · ${suffix}` : stage.name}
      {...APPEARANCES[status]}
      onLayout={(event) => onMeasure(stageIndex, event.nativeEvent.layout.x)}
      onPress={() => onSeek(stage.start)}
    />
  );
}

export default memo(StageChip);
