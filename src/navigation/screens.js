import { ContactScreen } from '../features/contacts/screens/ContactScreen';
import { HomeScreen } from '../features/home/screens/HomeScreen';
import { useAwaitingReplyCount } from '../features/inbox/hooks/conversations';
import { ConversationScreen } from '../features/inbox/screens/ConversationScreen';
import { InboxScreen } from '../features/inbox/screens/InboxScreen';
import { SavedRepliesScreen } from '../features/inbox/screens/SavedRepliesScreen';
import { OrdersScreen } from '../features/income/screens/OrdersScreen';
import { InsightsScreen } from '../features/insights/screens/InsightsScreen';
import { LeadsScreen } from '../features/leads/screens/LeadsScreen';
import { SearchScreen } from '../features/search/screens/SearchScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { StageEditorScreen } from '../features/stages/screens/StageEditorScreen';
import { StoriesListScreen } from '../features/stories/screens/StoriesListScreen';
import { StoryEditorScreen } from '../features/stories/screens/StoryEditorScreen';
import { ROUTES, TABS } from './routes';

/** The tabs in order, each `{name, component, useBadgeCount?}`. */
export const TAB_SCREENS = [
  { name: TABS.HOME, component: HomeScreen },
  { name: TABS.LEADS, component: LeadsScreen },
  { name: TABS.INBOX, component: InboxScreen, useBadgeCount: useAwaitingReplyCount },
  { name: TABS.STORIES, component: StoriesListScreen },
  { name: TABS.INSIGHTS, component: InsightsScreen },
];

/** The props of each `Stack.Screen` above the tabs. */
export const STACK_SCREENS = [
  { name: ROUTES.CONTACT, component: ContactScreen, getId: ({ params }) => params.contactId },
  {
    name: ROUTES.CONVERSATION,
    component: ConversationScreen,
    getId: ({ params }) => params.conversationId,
  },
  { name: ROUTES.ORDERS, component: OrdersScreen },
  { name: ROUTES.SAVED_REPLIES, component: SavedRepliesScreen },
  { name: ROUTES.SEARCH, component: SearchScreen },
  { name: ROUTES.SETTINGS, component: SettingsScreen },
  { name: ROUTES.STAGE_EDITOR, component: StageEditorScreen },
  // The swipe to go back would compete with dragging a layer.
  { name: ROUTES.STORY_EDITOR, component: StoryEditorScreen, options: { gestureEnabled: false } },
];
