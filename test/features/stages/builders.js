import { createId } from '../../support';

export function buildStage(overrides) {
  return { id: createId(), name: 'Custom', systemKey: null, leadCount: 0, ...overrides };
}

export const DM_SENT = buildStage({ name: 'DM sent', systemKey: 'dm_sent' });
export const EMAIL_GIVEN = buildStage({ name: 'Email given', systemKey: 'email_given' });
export const FREEBIE_OPENED = buildStage({ name: 'Freebie opened', systemKey: 'freebie_opened' });
export const HOT = buildStage({ name: 'Hot' });
export const BOUGHT = buildStage({ name: 'Bought', systemKey: 'bought' });

export const STAGES = [DM_SENT, EMAIL_GIVEN, FREEBIE_OPENED, HOT, BOUGHT];
