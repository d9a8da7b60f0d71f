import { useCallback, useMemo, useRef } from 'react';

import { useIsOnline } from '../../../api/connectivity';
import { useRowSlide } from '../../../components/SlidingCell';
import { SteadyList } from '../../../components/SteadyList';
import { spacing } from '../../../design-system';
import { orderStagesForMove } from '../../stages/stageOrder';
import { useLeads } from '../hooks';
import { LeadCard } from './LeadCard';
import { LeadsSkeleton } from './LeadsSkeleton';

// The next card takes the position of a moved one, so a double tap would move both.
const DOUBLE_TAP_INTERVAL_MS = 300;

/** The leads of `stage` that match `filter`. `stages` and the card callbacks must be stable. */
export function LeadList({ stage, stages, filter, selection, empty, onOpen, onMove, onRefresh }) {
  const isOnline = useIsOnline();
  const lastMoveTimeRef = useRef(0);
  const list = useLeads(stage.id, filter);
  const chipStages = useMemo(() => orderStagesForMove(stages, stage), [stages, stage]);
  const { selectedIds, isSelecting, toggleLead } = selection;
  const { isSliding, startSlide } = useRowSlide();

  const handleMove = useCallback(
    (lead, destination) => {
      if (Date.now() - lastMoveTimeRef.current > DOUBLE_TAP_INTERVAL_MS) {
        lastMoveTimeRef.current = Date.now();
        startSlide();
        onMove([lead], destination);
      }
    },
    [onMove, startSlide],
  );

  return (
    <SteadyList
      aria-label={`Leads in ${stage.name}`}
      list={list}
      rowNoun="lead"
      topPadding={spacing.md}
      isSliding={isSliding}
      skeleton={<LeadsSkeleton />}
      empty={empty}
      errorTitle="Couldn't load your leads"
      onRefresh={onRefresh}
      renderRow={(lead) => (
        <LeadCard
          lead={lead}
          chipStages={chipStages}
          isOnline={isOnline}
          isSelecting={isSelecting}
          isSelected={selectedIds.has(lead.id)}
          onOpen={onOpen}
          onMove={handleMove}
          onToggle={toggleLead}
        />
      )}
    />
  );
}
