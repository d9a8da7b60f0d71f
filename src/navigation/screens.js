import { HomeScreen } from '../features/home/screens/HomeScreen';
import { OrdersScreen } from '../features/income/screens/OrdersScreen';
import { InsightsScreen } from '../features/insights/screens/InsightsScreen';
import { SettingsScreen } from '../features/settings/screens/SettingsScreen';
import { StoriesListScreen } from '../features/stories/screens/StoriesListScreen';
import { StoryEditorScreen } from '../features/stories/screens/StoryEditorScreen';
import { ROUTES, TABS } from './routes';

/** The tabs in order, each `{name, component, useBadgeCount?}`. */
export const TAB_SCREENS = [
  { name: TABS.HOME, component: HomeScreen },
  { name: TABS.STORIES, component: StoriesListScreen },
  { name: TABS.INSIGHTS, component: InsightsScreen },
];

/** The props of each `Stack.Screen` above the tabs. */
export const STACK_SCREENS = [
  { name: ROUTES.ORDERS, component: OrdersScreen },
  { name: ROUTES.SETTINGS, component: SettingsScreen },
  // The swipe to go back would compete with dragging a layer.
  { name: ROUTES.STORY_EDITOR, component: StoryEditorScreen, options: { gestureEnabled: false } },
];
