import { useState } from 'react';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import Screen from '../../components/Screen';
import TopBar from '../../components/TopBar';
import { formatCount } from '../../puzzles/text';
import { applyChoices, needsPuzzle } from './importPlan';
import ImportSummary from './ImportSummary';
import PagedSection from './PagedSection';
import PreviewSessionRow from './PreviewSessionRow';
import SessionChoiceDialog from './SessionChoiceDialog';

const SESSION_PAGE_SIZE = 30;
const SKIPPED_ROW_PAGE_SIZE = 5;
const BACKUP_MESSAGE =
  'Progress and settings are restored too, except those you have changed on this phone.';
const WRITE_FAILURE_MESSAGE =
  'The import could not be saved, so nothing has changed. Free some space, then try again.';

export default function ImportPreview({ stage, onChoose, onConfirm, onClose }) {
  const { fileName, preview, choices, hasWriteFailed } = stage;
  const [editedSession, setEditedSession] = useState(null);
  const isBackup = preview.documents !== undefined;
  const sessions = applyChoices(preview, choices);
  const undecidedSession = sessions.find(needsPuzzle);
  const newCount = sessions
    .filter(({ isExcluded }) => isExcluded)
    .reduce((count, session) => count - session.newCount, preview.times.length);

  function getMainAction() {
    if (undecidedSession) {
      return { label: 'Choose the puzzle', onPress: () => setEditedSession(undecidedSession) };
    }
    if (isBackup) return { label: 'Restore backup', onPress: onConfirm };
    if (newCount === 0) {
      return { label: 'Nothing new to import', variant: 'secondary', onPress: onClose };
    }
    return { label: `Import ${formatCount(newCount, 'solve')}`, onPress: onConfirm };
  }

  function chooseForSession(choice) {
    onChoose(editedSession.id, choice);
    setEditedSession(null);
  }

  const footer = (
    <>
      {hasWriteFailed && <Notice tone="error" message={WRITE_FAILURE_MESSAGE} />}
      <Button {...getMainAction()} />
    </>
  );

  return (
    <Screen
      scrollable
      header={<TopBar title="Check the import" subtitle={fileName} />}
      footer={footer}
    >
      <ImportSummary preview={preview} newCount={newCount} />
      {isBackup && <Notice message={BACKUP_MESSAGE} />}
      {preview.warnings.map((message) => (
        <Notice key={message} tone="warning" message={message} />
      ))}
      <PagedSection
        title={formatCount(sessions.length, 'session')}
        items={sessions}
        pageSize={SESSION_PAGE_SIZE}
        renderItem={(session) => (
          <PreviewSessionRow
            key={session.id}
            session={session}
            onPress={
              isBackup || session.newCount === 0 ? undefined : () => setEditedSession(session)
            }
          />
        )}
      />
      <PagedSection
        title="Skipped"
        items={preview.skippedRows}
        pageSize={SKIPPED_ROW_PAGE_SIZE}
        renderItem={({ location, reason }, index) => (
          <ListRow key={index} label={location} description={reason} />
        )}
      />
      <AppText variant="secondary" align="center">
        Your existing times stay as they are.
      </AppText>
      {editedSession && (
        <SessionChoiceDialog
          session={editedSession}
          onChoose={chooseForSession}
          onClose={() => setEditedSession(null)}
        />
      )}
    </Screen>
  );
}
