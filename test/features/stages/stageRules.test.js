import { applyMovesToCounts } from '../../../src/features/stages/stageCounts';
import { findAdjacentStage, orderStagesForMove } from '../../../src/features/stages/stageOrder';
import { stageNameSchema } from '../../../src/features/stages/stageRules';
import { BOUGHT, DM_SENT, EMAIL_GIVEN, FREEBIE_OPENED, HOT, STAGES } from './builders';

describe('orderStagesForMove', () => {
  test('puts custom stages directly after the current one', () => {
    expect(orderStagesForMove(STAGES, DM_SENT)).toEqual([
      DM_SENT,
      HOT,
      EMAIL_GIVEN,
      FREEBIE_OPENED,
      BOUGHT,
    ]);
  });

  test('puts later stages before earlier ones, the nearest first', () => {
    expect(orderStagesForMove(STAGES, HOT)).toEqual([
      HOT,
      BOUGHT,
      FREEBIE_OPENED,
      EMAIL_GIVEN,
      DM_SENT,
    ]);
  });
});

describe('findAdjacentStage', () => {
  test('prefers the previous stage', () => {
    expect(findAdjacentStage(STAGES, HOT.id)).toBe(FREEBIE_OPENED);
  });

  test('takes the next stage for the first one', () => {
    expect(findAdjacentStage([HOT, DM_SENT], HOT.id)).toBe(DM_SENT);
  });
});

describe('applyMovesToCounts', () => {
  const stages = [{ ...DM_SENT, leadCount: 5 }, HOT];
  const move = { previousStageId: DM_SENT.id, item: { stageId: HOT.id, source: 'dm', tags: [] } };

  test.each([
    [{}, [4, 1]],
    [{ source: 'dm' }, [4, 1]],
    [{ source: 'web_signup' }, [5, 0]],
    [{ tag: 'vip' }, [5, 0]],
  ])('under the filter %j gives %j', (filter, expected) => {
    const counts = applyMovesToCounts(stages, [move], filter).map((stage) => stage.leadCount);

    expect(counts).toEqual(expected);
  });
});

describe('stageNameSchema', () => {
  test('collapses whitespace', () => {
    expect(stageNameSchema.validateSync({ name: ' Call   booked ' }).name).toBe('Call booked');
  });

  test('counts an emoji as one character', () => {
    expect(stageNameSchema.isValidSync({ name: '🔥'.repeat(30) })).toBe(true);
  });
});
