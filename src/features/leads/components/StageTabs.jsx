import { UnderlineTabs } from '../../../design-system';
import { useStages } from '../../stages/hooks';

/** Subscribes to the counts here, so that a changed count re-renders no list. */
export function StageTabs({ stages, filter, selectedStageId, onSelect }) {
  const { data: countedStages } = useStages(filter);
  const tabs = stages.map(({ id, name }) => ({
    value: id,
    label: name,
    count: countedStages?.find((stage) => stage.id === id)?.leadCount,
  }));

  return <UnderlineTabs label="Stages" tabs={tabs} value={selectedStageId} onChange={onSelect} />;
}
