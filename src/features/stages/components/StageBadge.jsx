import { Badge } from '../../../design-system';
import { useStage } from '../hooks';
import { getStageTone } from '../stageTone';

/** The name of the stage with `stageId`, in its tone. Other props go to `Badge`. */
export function StageBadge({ stageId, ...badgeProps }) {
  const stage = useStage(stageId);

  return stage ? <Badge label={stage.name} tone={getStageTone(stage)} {...badgeProps} /> : null;
}
