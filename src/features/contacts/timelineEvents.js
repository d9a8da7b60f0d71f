const EVENT_APPEARANCES = {
  comment: { icon: 'comment-text-outline', tone: 'info' },
  dm: { icon: 'message-outline', tone: 'accent' },
  email_sent: { icon: 'email-outline', tone: 'neutral' },
  email_opened: { icon: 'email-open-outline', tone: 'info' },
  freebie_opened: { icon: 'gift-outline', tone: 'pink' },
  web_visit: { icon: 'web', tone: 'warning' },
  order: { icon: 'shopping-outline', tone: 'success' },
};

const OUTBOUND_APPEARANCE = { icon: 'send-outline', tone: 'neutral' };

// For a type that a later server release adds.
const DEFAULT_APPEARANCE = { icon: 'circle-outline', tone: 'neutral' };

/** The timeline's filter chips. Empty `types` match every event. */
export const TIMELINE_FILTERS = [
  { label: 'All', types: [], emptyMessage: 'No activity yet' },
  { label: 'Comments', types: ['comment'], emptyMessage: 'No comments yet' },
  { label: 'DMs', types: ['dm'], emptyMessage: 'No DMs yet' },
  { label: 'Orders', types: ['order'], emptyMessage: 'No orders yet' },
  { label: 'Emails', types: ['email_sent', 'email_opened'], emptyMessage: 'No emails yet' },
  { label: 'Freebies', types: ['freebie_opened'], emptyMessage: 'No freebies opened yet' },
  { label: 'Visits', types: ['web_visit'], emptyMessage: 'No website visits yet' },
];

/** Returns the `{icon, tone}` of a timeline event. */
export function getEventAppearance({ type, isOutbound }) {
  if (isOutbound) {
    return OUTBOUND_APPEARANCE;
  }
  return EVENT_APPEARANCES[type] ?? DEFAULT_APPEARANCE;
}
