import { compareNewestFirst, compareOldestFirst } from '../../realtime/listRows';
import { isAwaitingReply } from './replyWindow';

const compareByLastMessage = compareNewestFirst('lastMessageAt');

/** Each filter's request parameters, with the equivalent predicate and order for live updates. */
export const CONVERSATION_FILTERS = {
  all: {
    params: { archived: false },
    matches: ({ archived }) => !archived,
    compare: compareByLastMessage,
  },
  awaitingReply: {
    params: { awaitingReply: true },
    matches: isAwaitingReply,
    compare: compareOldestFirst('lastInboundAt'),
  },
  automated: {
    params: { archived: false, automationState: 'running' },
    matches: ({ archived, automationState }) => !archived && automationState === 'running',
    compare: compareByLastMessage,
  },
  archived: {
    params: { archived: true },
    matches: ({ archived }) => archived,
    compare: compareByLastMessage,
  },
};
