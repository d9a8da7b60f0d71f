/** Tab names. Open a tab with `openTab(navigation, tabName, params)`. */
export const TABS = {
  HOME: 'Home',
  /** Params: `{stageId?}` */
  LEADS: 'Leads',
  /** Params: `{filter?: 'awaitingReply'}` */
  INBOX: 'Inbox',
  STORIES: 'Stories',
  /** Params: `{section?: 'income' | 'audience', period?: '7d' | '30d' | '90d' | 'week'}` */
  INSIGHTS: 'Insights',
};

/** Root stack route names. These screens cover the tab bar. */
export const ROUTES = {
  TABS: 'Tabs',
  /** Params: `{conversationId}` */
  CONVERSATION: 'Conversation',
  /** Params: `{contactId}` */
  CONTACT: 'Contact',
  SEARCH: 'Search',
  STAGE_EDITOR: 'StageEditor',
  /** Params: `{period: '7d' | '30d' | '90d' | 'week'}` */
  ORDERS: 'Orders',
  /** Params: `{storyId}` */
  STORY_EDITOR: 'StoryEditor',
  SETTINGS: 'Settings',
  SAVED_REPLIES: 'SavedReplies',
};

/** Closes any stack screens above the tabs and selects `tabName`. */
export function openTab(navigation, tabName, params) {
  navigation.navigate(ROUTES.TABS, { screen: tabName, params }, { pop: true });
}
