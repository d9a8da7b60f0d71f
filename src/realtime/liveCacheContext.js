import { createContext, useContext } from 'react';

export const LiveCacheContext = createContext(null);

export function useLiveCache() {
  return useContext(LiveCacheContext);
}
