import { useAppStore, useAppStoreApi } from '../store/useAppStore';
import Notice from './Notice';

/** Tells the user about a failed write, a failed read or damaged data. */
export default function StorageNotice() {
  const store = useAppStoreApi();
  const hasUnsavedChanges = useAppStore((state) => state.hasUnsavedChanges);
  const hasUnreadableData = useAppStore((state) => state.hasUnreadableData);
  const hasDamagedData = useAppStore((state) => state.hasDamagedData);

  if (hasUnsavedChanges) {
    return (
      <Notice
        tone="error"
        message="Your latest changes are not saved. Free up some space on your phone, then try again."
        actionLabel="Save"
        onAction={() => store.getState().flushWrites()}
      />
    );
  }
  if (hasUnreadableData) {
    return (
      <Notice
        tone="warning"
        message="Some saved data could not be opened, so changes to it will not be saved. Restart the app to try again."
        onDismiss={() => store.setState({ hasUnreadableData: false })}
      />
    );
  }
  if (hasDamagedData) {
    return (
      <Notice
        tone="warning"
        message="Some saved data was damaged and has been set aside. Everything else has been kept."
        onDismiss={() => store.setState({ hasDamagedData: false })}
      />
    );
  }
  return null;
}
