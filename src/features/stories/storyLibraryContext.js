import { createContext, use } from 'react';

export const StoryLibraryContext = createContext(null);

/** @returns {import('./sync/StoryLibrary').StoryLibrary} */
export function useStoryLibrary() {
  return use(StoryLibraryContext);
}
