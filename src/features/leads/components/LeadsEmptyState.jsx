import { Button, EmptyState } from '../../../design-system';
import { formatCount } from '../../../utils/numbers';
import { NotConnectedState } from '../../connections/components/NotConnectedState';
import { useConnections } from '../../connections/hooks';
import { useStages } from '../../stages/hooks';
import { countActiveCriteria } from '../leadFilter';

const SYSTEM_STAGE_HINTS = {
  dm_sent: 'Keyword comments, DMs and story replies start here.',
  email_given: 'Leads move here when they share their email address.',
  freebie_opened: 'Leads move here when they open your freebie.',
  bought: 'Leads move here when they order from your shop.',
};

/** Explains why `stage` has no leads that match `filter`, and offers the next step. */
export function LeadsEmptyState({ stage, filter, onSelectStage, onClearFilter }) {
  const { data: stages } = useStages(filter);
  const { data: connections } = useConnections();
  const stageWithLeads = stages?.find((other) => other.leadCount > 0 && other.id !== stage.id);
  const stageLink = stageWithLeads && (
    <Button
      variant="text"
      label={`See ${formatCount(stageWithLeads.leadCount, 'lead')} in ${stageWithLeads.name}`}
      onPress={() => onSelectStage(stageWithLeads.id)}
    />
  );

  if (countActiveCriteria(filter) > 0) {
    return (
      <EmptyState
        illustration="search"
        title="No matching leads"
        message={`Nobody in ${stage.name} matches your filters.`}
        actionLabel="Clear filters"
        onAction={onClearFilter}
      >
        {stageLink}
      </EmptyState>
    );
  }
  if (stageWithLeads) {
    return (
      <EmptyState
        illustration="leads"
        title={`No leads in ${stage.name}`}
        message={
          SYSTEM_STAGE_HINTS[stage.systemKey] ??
          `Tap “${stage.name}” on a lead's card to move that lead to this stage.`
        }
      >
        {stageLink}
      </EmptyState>
    );
  }
  if (connections?.social.status === 'not_connected') {
    return (
      <NotConnectedState
        connection="social"
        message="Once it's connected, keyword comments, DMs and story replies become leads."
      />
    );
  }
  return (
    <EmptyState
      illustration="leads"
      title="No leads yet"
      message="Ask your followers to comment a keyword or send you a DM. Everyone who does shows up here."
    />
  );
}
