import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler } from 'react-native';

import { useServices } from '../../app/services';

const NO_IDS = new Set();

/** The IDs of the selected leads. Android's back button clears them. The functions are stable. */
export function useLeadSelection() {
  const { haptics } = useServices();
  const [selectedIds, setSelectedIds] = useState(NO_IDS);
  const isSelecting = selectedIds.size > 0;

  const clearSelection = useCallback(() => setSelectedIds(NO_IDS), []);

  const toggleLead = useCallback(
    (leadId) => {
      haptics.playSelection();
      setSelectedIds((previousIds) => {
        const leadIds = new Set(previousIds);
        if (!leadIds.delete(leadId)) {
          leadIds.add(leadId);
        }
        return leadIds;
      });
    },
    [haptics],
  );

  useFocusEffect(
    useCallback(() => {
      if (!isSelecting) {
        return undefined;
      }
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        clearSelection();
        return true;
      });
      return () => subscription.remove();
    }, [isSelecting, clearSelection]),
  );

  return { selectedIds, isSelecting, toggleLead, setSelectedIds, clearSelection };
}
