import { usePreventRemove } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import uuid from 'react-native-uuid';

/**
 * Tracks the tool that has taken over the editor: null, or `{name, sessionId, layer?}`.
 * `sessionId` is new on each opening, so that one opening makes one drawing or
 * one undo step of text. Android's back button closes the tool, not the editor.
 */
export function useEditorTool() {
  const [tool, setTool] = useState(null);

  const toolActions = useMemo(
    () => ({
      openTool: (name) => setTool({ name, sessionId: uuid.v4() }),
      openTextTool: (layer) => setTool({ name: 'text', sessionId: uuid.v4(), layer }),
      setTextLayer: (layer) => setTool((currentTool) => currentTool && { ...currentTool, layer }),
      closeTool: () => setTool(null),
    }),
    [],
  );

  usePreventRemove(tool !== null, toolActions.closeTool);

  return { tool, ...toolActions };
}
