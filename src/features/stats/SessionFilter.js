import { View } from 'react-native';
import SessionRow from '../../components/timing/SessionRow';
import { useSessions } from '../../components/timing/useSessions';

export const ALL_SESSIONS_NAME = 'All sessions';

/** Chooses one of a puzzle's sessions, or all of them, for which the id is undefined. */
export default function SessionFilter({ puzzleId, sessionId, onSelect }) {
  const sessions = useSessions(puzzleId);
  const totalCount = sessions.reduce((sum, { solveCount }) => sum + solveCount, 0);
  const choices = [{ name: ALL_SESSIONS_NAME, solveCount: totalCount }, ...sessions];
  return (
    <View>
      {choices.map(({ id, name, solveCount }) => (
        <SessionRow
          key={id ?? ALL_SESSIONS_NAME}
          name={name}
          solveCount={solveCount}
          selected={id === sessionId}
          onPress={() => onSelect(id)}
        />
      ))}
    </View>
  );
}
