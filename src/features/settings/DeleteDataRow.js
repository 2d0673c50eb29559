import { useState } from 'react';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import Notice from '../../components/Notice';
import { useServices } from '../../services/ServicesContext';
import { useAppStore } from '../../store/useAppStore';

export default function DeleteDataRow() {
  const { files } = useServices();
  const deleteAllData = useAppStore((store) => store.deleteAllData);
  const [status, setStatus] = useState('idle');

  async function confirmDeletion() {
    setStatus('idle');
    try {
      await deleteAllData();
      files.deleteCachedFiles();
      setStatus('deleted');
    } catch {
      setStatus('failed');
    }
  }

  return (
    <>
      <ListRow
        icon="delete-outline"
        color="error"
        label="Delete all data"
        onPress={() => setStatus('confirming')}
      />
      {status === 'deleted' && <Notice tone="success" message="All your data has been deleted." />}
      {status === 'failed' && (
        <Notice
          tone="error"
          message="Your data could not be deleted."
          actionLabel="Retry"
          onAction={confirmDeletion}
        />
      )}
      {status === 'confirming' && (
        <ConfirmDialog
          title="Delete all data?"
          message="This removes your times, sessions, entered puzzles, lesson progress, algorithm choices and settings from this phone. It cannot be undone."
          confirmLabel="Delete everything"
          onConfirm={confirmDeletion}
          onCancel={() => setStatus('idle')}
        />
      )}
    </>
  );
}
