import { createContext, use } from 'react';
import { useStore } from 'zustand';

export const StoryLibraryContext = createContext(null);

/** @returns {import('./sync/StoryLibrary').StoryLibrary} */
export function useStoryLibrary() {
  return use(StoryLibraryContext);
}

export function useStoriesState(selector) {
  return useStore(useStoryLibrary().store.state, selector);
}
