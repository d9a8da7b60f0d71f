import { fireEvent, render, screen } from '@testing-library/react-native';

import { TABS } from '../../src/navigation/routes';
import { TabBar } from '../../src/navigation/TabBar';

function renderTabBar(badgeCount = 0) {
  const tabs = [{ name: TABS.HOME }, { name: TABS.INBOX, useBadgeCount: () => badgeCount }];
  const state = { index: 0, routes: tabs.map(({ name }) => ({ name, key: name })) };
  const navigation = { emit: jest.fn(), navigate: jest.fn() };
  render(<TabBar tabs={tabs} state={state} navigation={navigation} insets={{ bottom: 0 }} />);
  return navigation;
}

test('marks the current tab as selected', () => {
  renderTabBar();

  expect(screen.getByRole('tab', { name: 'Home' })).toBeSelected();
});

test('navigates to a pressed tab', () => {
  const navigation = renderTabBar();

  fireEvent.press(screen.getByRole('tab', { name: 'Inbox' }));

  expect(navigation.navigate).toHaveBeenCalledWith(TABS.INBOX, undefined);
});

test('caps the badge at 99 and announces the exact count', () => {
  renderTabBar(150);

  expect(screen.getByRole('tab', { name: 'Inbox, 150 awaiting reply' })).toHaveTextContent(/99\+/);
});
