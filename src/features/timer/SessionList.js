import { View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import AppText from '../../components/AppText';
import SessionRow from '../../components/timing/SessionRow';
import { useSessions } from '../../components/timing/useSessions';
import { useAppStore } from '../../store/useAppStore';

/** A puzzle's sessions. `onSelect`, `onRename` and `onDelete` receive one with its `solveCount`. */
export default function SessionList({
  puzzleId,
  selectedId,
  onSelect,
  onRename,
  onDelete,
  onCreate,
}) {
  const sessions = useSessions(puzzleId);
  const isHistoryLoaded = useAppStore((store) => store.isHistoryLoaded);
  return (
    <>
      {sessions.length === 0 && (
        <AppText color="mutedText">
          Your first solve starts a session called Main. Add others to keep times apart, such as
          one-handed solves.
        </AppText>
      )}
      <View>
        {sessions.map((session) => (
          <SessionRow
            key={session.id}
            name={session.name}
            solveCount={session.solveCount}
            selected={session.id === selectedId}
            onPress={() => onSelect(session)}
          >
            <IconButton
              plain
              icon="pencil-outline"
              color="mutedText"
              label={`Rename ${session.name}`}
              onPress={() => onRename(session)}
            />
            <IconButton
              plain
              icon="trash-can-outline"
              color="mutedText"
              label={`Delete ${session.name}`}
              disabled={!isHistoryLoaded}
              onPress={() => onDelete(session)}
            />
          </SessionRow>
        ))}
      </View>
      <Button variant="secondary" icon="plus" label="New session" onPress={onCreate} />
    </>
  );
}
