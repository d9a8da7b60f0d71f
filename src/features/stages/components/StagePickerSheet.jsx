import { useIsOnline } from '../../../api/connectivity';
import { OptionSheet } from '../../../design-system';
import { useStageDefinitions } from '../hooks';
import { getStageIcon } from '../stageIcon';
import { getStageTone } from '../stageTone';

/** Lists the stages with `stageId` checked. Calls `onSelect(stage)` only for another stage. */
export function StagePickerSheet({ stageId, onSelect, title = 'Move to stage', ...sheetProps }) {
  const { data: stages = [] } = useStageDefinitions();
  const isOnline = useIsOnline();

  function handleSelect(selectedId) {
    if (selectedId !== stageId) {
      onSelect(stages.find((stage) => stage.id === selectedId));
    }
  }

  return (
    <OptionSheet
      title={title}
      subtitle={isOnline ? undefined : "You can move leads when you're back online."}
      options={stages.map((stage) => ({
        value: stage.id,
        label: stage.name,
        icon: getStageIcon(stage),
        tone: getStageTone(stage),
        disabled: !isOnline,
      }))}
      value={stageId}
      onSelect={handleSelect}
      {...sheetProps}
    />
  );
}
