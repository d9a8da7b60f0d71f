import { StagePickerSheet } from '../../stages/components/StagePickerSheet';
import { useMoveLeads } from '../useMoveLeads';

/** Moves `lead` to the chosen stage. */
export function MoveLeadSheet({ lead, isOpen, onClose }) {
  const moveLeads = useMoveLeads();

  return (
    <StagePickerSheet
      isOpen={isOpen}
      stageId={lead.stageId}
      onSelect={(stage) => moveLeads([lead], stage)}
      onClose={onClose}
    />
  );
}
