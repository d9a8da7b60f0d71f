import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { BackHeader, Button, IconButton, showToast } from '../../../design-system';
import { formatCount, formatNumber } from '../../../utils/numbers';
import { StagePickerSheet } from '../../stages/components/StagePickerSheet';
import { useLeads } from '../hooks';

const MAX_LEADS_PER_MOVE = 500;

/**
 * Replaces the screen's header, at the same height, while leads of `stageId` are selected. A lead
 * that has left the stage since its selection is neither counted nor moved.
 */
export function SelectionHeader({ stageId, filter, selection, onMove }) {
  const isOnline = useIsOnline();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { data: leads = [], hasNextPage } = useLeads(stageId, filter);
  const selectedLeads = leads.filter((lead) => selection.selectedIds.has(lead.id));
  const selectableLeads = leads.slice(0, MAX_LEADS_PER_MOVE);
  const hasMoreLeads = hasNextPage || leads.length > MAX_LEADS_PER_MOVE;

  function openPicker() {
    if (selectedLeads.length > MAX_LEADS_PER_MOVE) {
      showToast({ tone: 'warning', message: `Move up to ${MAX_LEADS_PER_MOVE} leads at a time.` });
    } else {
      setIsPickerOpen(true);
    }
  }

  function moveSelectedLeads(stage) {
    onMove(selectedLeads, stage);
    selection.clearSelection();
  }

  return (
    <View style={styles.header}>
      <BackHeader
        title={`${formatNumber(selectedLeads.length)} selected`}
        backIcon="close"
        backLabel="Cancel selection"
        onBack={selection.clearSelection}
        actions={
          <>
            <IconButton
              icon="check-all"
              label={hasMoreLeads ? `Select the first ${selectableLeads.length}` : 'Select all'}
              onPress={() =>
                selection.setSelectedIds(new Set(selectableLeads.map((lead) => lead.id)))
              }
            />
            <Button
              size="small"
              label="Move"
              disabled={!isOnline || selectedLeads.length === 0}
              onPress={openPicker}
            />
          </>
        }
      />
      <StagePickerSheet
        isOpen={isPickerOpen && selectedLeads.length > 0}
        title={`Move ${formatCount(selectedLeads.length, 'lead')} to`}
        stageId={stageId}
        onSelect={moveSelectedLeads}
        onClose={() => setIsPickerOpen(false)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ header: { minHeight: 64, justifyContent: 'center' } });
