import { subMinutes } from 'date-fns';

import { buildContactSummary, createId } from '../../support';

export const getTimeMinutesAgo = (minuteCount) => subMinutes(new Date(), minuteCount).toJSON();
export const getTimeHoursAgo = (hourCount) => getTimeMinutesAgo(hourCount * 60);

export function buildLastMessage(overrides) {
  return {
    id: createId(),
    direction: 'in',
    automated: false,
    text: 'Does the course cover rye?',
    attachmentKind: null,
    storyKind: null,
    status: 'sent',
    unsent: false,
    ...overrides,
  };
}

export function buildConversation({ handle = 'nora.bakes', ...overrides } = {}) {
  const contact = overrides.contact ?? buildContactSummary({ handle });
  return {
    id: createId(),
    contactId: contact.id,
    contact,
    lastMessage: buildLastMessage(),
    lastMessageAt: getTimeMinutesAgo(90),
    lastInboundAt: getTimeMinutesAgo(90),
    archived: false,
    automationState: 'none',
    unreplied: true,
    awaitingReply: true,
    openingQueued: false,
    ...overrides,
  };
}

export function buildMessage(overrides) {
  return {
    id: createId(),
    conversationId: null,
    direction: 'in',
    automated: false,
    text: 'Does the course cover rye?',
    sentAt: getTimeMinutesAgo(90),
    status: 'sent',
    failureCode: null,
    failureReason: null,
    attachments: [],
    storyKind: null,
    storyUrl: null,
    authorId: null,
    authorName: null,
    unsent: false,
    edited: false,
    ...overrides,
  };
}

export function buildSavedReply(overrides) {
  return {
    id: createId(),
    title: 'Course price',
    text: 'Hi {first_name}! The course is $100.',
    createdAt: getTimeHoursAgo(48),
    ...overrides,
  };
}
