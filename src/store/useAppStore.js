import { createContext, useContext } from 'react';
import { useStore } from 'zustand';

export const StoreContext = createContext(null);

export function useAppStore(selectValue) {
  return useStore(useContext(StoreContext), selectValue);
}

/** Returns the store itself, to read it in a callback without subscribing. */
export function useAppStoreApi() {
  return useContext(StoreContext);
}
