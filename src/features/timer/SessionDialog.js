import { useState } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import DialogWindow from '../../components/DialogWindow';
import SelectionDialog from '../../components/timing/SelectionDialog';
import { formatCount } from '../../puzzles/text';
import { useAppStoreApi } from '../../store/useAppStore';
import SessionList from './SessionList';
import TextDialog from './TextDialog';

const MAX_NAME_LENGTH = 40;

/** Switches the puzzle, and creates, renames, switches and deletes its sessions. */
export default function SessionDialog({ puzzleId, sessionId, onSelectPuzzle, onClose }) {
  const store = useAppStoreApi();
  const { createSession, deleteSession, renameSession, selectSession } = store.getState();
  const [{ step, session }, setView] = useState({ step: 'puzzle' });
  const showSessions = () => setView({ step: 'session' });

  function switchSession(newSession) {
    selectSession(newSession);
    onClose();
  }

  function getNameError(name) {
    if (name === '') return 'Enter a name.';
    const otherSessions = store.getState().sessions.filter(({ id }) => id !== session?.id);
    const isTaken = otherSessions.some(
      (other) => other.puzzleId === puzzleId && other.name === name,
    );
    return isTaken ? 'This puzzle already has a session with that name.' : null;
  }

  function renderStep() {
    if (step === 'name') {
      return (
        <TextDialog
          title={session ? 'Rename session' : 'New session'}
          label="Name"
          placeholder="Such as One-handed"
          autoCorrect={false}
          initialText={session?.name}
          maxLength={Math.max(MAX_NAME_LENGTH, session?.name.length ?? 0)}
          getError={getNameError}
          onSave={(name) =>
            session ? renameSession(session.id, name) : switchSession(createSession(puzzleId, name))
          }
          onClose={showSessions}
        />
      );
    }
    if (step === 'delete') {
      return (
        <ConfirmDialog
          title={`Delete ${session.name}?`}
          message={`This removes the session and its ${formatCount(session.solveCount, 'solve')}. It cannot be undone.`}
          confirmLabel="Delete session"
          onConfirm={() => {
            deleteSession(session.id);
            showSessions();
          }}
          onCancel={showSessions}
        />
      );
    }
    return (
      <SelectionDialog
        puzzleId={puzzleId}
        initialTab={step}
        onSelectPuzzle={onSelectPuzzle}
        onClose={onClose}
      >
        <SessionList
          puzzleId={puzzleId}
          selectedId={sessionId}
          onSelect={switchSession}
          onRename={(item) => setView({ step: 'name', session: item })}
          onDelete={(item) => setView({ step: 'delete', session: item })}
          onCreate={() => setView({ step: 'name' })}
        />
      </SelectionDialog>
    );
  }

  return <DialogWindow>{renderStep()}</DialogWindow>;
}
