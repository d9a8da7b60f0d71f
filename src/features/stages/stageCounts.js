import { matchesLeadFilter } from '../leads/leadFilter';

/**
 * Adds `moves`, each `{previousStageId, item}`, to the server's `leadCount`s for `filter`. A stage
 * whose count is unchanged keeps its identity.
 */
export function applyMovesToCounts(stages, moves, filter) {
  const countedMoves = moves.filter(({ item }) => matchesLeadFilter(item, filter));

  return stages.map((stage) => {
    const countChange =
      countedMoves.filter(({ item }) => item.stageId === stage.id).length -
      countedMoves.filter(({ previousStageId }) => previousStageId === stage.id).length;
    return countChange === 0
      ? stage
      : { ...stage, leadCount: Math.max(0, stage.leadCount + countChange) };
  });
}

export function sumLeadCounts(stages) {
  return stages.reduce((total, stage) => total + stage.leadCount, 0);
}
