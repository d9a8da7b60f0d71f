import { SearchButton } from '../../../components/SearchButton';
import { IconButton, LargeTitleHeader, Screen } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { ConversationList } from '../components/ConversationList';
import { InboxFilters } from '../components/InboxFilters';

export function InboxScreen({ navigation, route }) {
  const filterName = route.params?.filter ?? 'all';

  return (
    <Screen hasBottomInset={false}>
      <LargeTitleHeader
        title="Inbox"
        actions={
          <>
            <SearchButton />
            <IconButton
              icon="text-box-multiple-outline"
              label="Saved replies"
              onPress={() => navigation.navigate(ROUTES.SAVED_REPLIES)}
            />
          </>
        }
      />
      <InboxFilters
        filterName={filterName}
        onChange={(filter) => navigation.setParams({ filter })}
      />
      <ConversationList key={filterName} filterName={filterName} />
    </Screen>
  );
}
