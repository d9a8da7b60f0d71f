import { buildContactSummary, createId, USER_ID } from '../../support';
import { DM_SENT } from '../stages/builders';

const CREATED_AT = '2026-03-02T09:00:00Z';

export function buildContact(overrides) {
  return {
    ...buildContactSummary(),
    claimedEmail: null,
    tags: [],
    lifetimeValueMinor: 0,
    orderCount: 0,
    firstSeenAt: CREATED_AT,
    lastEventAt: CREATED_AT,
    lastEvent: null,
    conversationId: createId(),
    lead: {
      id: createId(),
      stageId: DM_SENT.id,
      source: 'comment_keyword',
      keyword: 'GUIDE',
      createdAt: CREATED_AT,
      stageChangedAt: CREATED_AT,
    },
    ...overrides,
  };
}

export function buildSearchResult(overrides) {
  return {
    ...buildContactSummary(),
    lifetimeValueMinor: 0,
    lastEventAt: CREATED_AT,
    stageId: DM_SENT.id,
    conversationId: null,
    ...overrides,
  };
}

export function buildNote(overrides) {
  return {
    id: createId(),
    authorId: USER_ID,
    authorName: 'Maya Santos',
    body: 'Opening a bakery',
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    ...overrides,
  };
}

export function buildTimelineEvent(overrides) {
  return {
    id: createId(),
    type: 'dm',
    at: CREATED_AT,
    refId: createId(),
    summary: 'Sent a DM',
    detail: null,
    ...overrides,
  };
}
