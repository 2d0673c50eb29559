import { useKeepAwake } from 'expo-keep-awake';
import { formatTime } from '../../times/results';
import TimeDigits from './TimeDigits';
import { useFrameValue } from './useFrameValue';

/** Shows `getElapsedMs()` on every frame without rendering its parent, and keeps the screen awake. */
export default function RunningDigits({ getElapsedMs, size }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const text = useFrameValue(() => formatTime(getElapsedMs()));
  return <TimeDigits text={text} size={size} />;
}
