const isCustomStage = (stage) => !stage.systemKey;

/**
 * Returns `currentStage`, then the others by how likely a manual move to each is. Events fill the
 * system stages, so custom stages come first. In each group, later stages precede earlier ones.
 */
export function orderStagesForMove(stages, currentStage) {
  const currentIndex = stages.findIndex((stage) => stage.id === currentStage.id);
  const others = [...stages.slice(currentIndex + 1), ...stages.slice(0, currentIndex).reverse()];
  return [
    currentStage,
    ...others.filter(isCustomStage),
    ...others.filter((stage) => stage.systemKey),
  ];
}

/** Returns the stage IDs with the one at `fromIndex` moved to `toIndex`. */
export function moveStageId(stages, fromIndex, toIndex) {
  const stageIds = stages.map((stage) => stage.id);
  stageIds.splice(toIndex, 0, ...stageIds.splice(fromIndex, 1));
  return stageIds;
}

export function sortStagesByIds(stages, stageIds) {
  return [...stages].sort(
    (first, second) => stageIds.indexOf(first.id) - stageIds.indexOf(second.id),
  );
}

/** The default destination for the leads of a deleted stage: the previous stage, else the next. */
export function findAdjacentStage(stages, stageId) {
  const index = stages.findIndex((stage) => stage.id === stageId);
  return stages[index - 1] ?? stages[index + 1];
}
