import { useState } from 'react';
import { useAppStore, useAppStoreApi } from '../../store/useAppStore';
import { createSession, isCaptured } from './scanSession';

/** Like `useState` for the scan session. It starts from the stored faces, and stores each change. */
export function useScanSession() {
  const storeApi = useAppStoreApi();
  const saveScanFaces = useAppStore((store) => store.saveScanFaces);
  const [session, setSession] = useState(() => createSession(storeApi.getState().scan.faces));

  function saveSession(nextSession) {
    setSession(nextSession);
    if (nextSession.faces !== session.faces) saveScanFaces(nextSession.faces.filter(isCaptured));
  }

  return [session, saveSession];
}
