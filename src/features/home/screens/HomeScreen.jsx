import { useScrollToTop } from '@react-navigation/native';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { useNow } from '../../../api/serverClock';
import { QueryStates } from '../../../components/QueryStates';
import { SearchButton } from '../../../components/SearchButton';
import { useRefreshControl } from '../../../components/useRefreshControl';
import {
  Avatar,
  LargeTitleHeader,
  Notice,
  Pressable,
  Screen,
  ScreenScrollView,
} from '../../../design-system';
import { openTab, ROUTES, TABS } from '../../../navigation/routes';
import { useUser } from '../../../stores/session';
import { openConsole } from '../../connections/openConsole';
import { HomeSkeleton } from '../components/HomeSkeleton';
import { IncomeTile } from '../components/IncomeTile';
import { PipelineCard } from '../components/PipelineCard';
import { ReplySoonCard } from '../components/ReplySoonCard';
import { StatTiles } from '../components/StatTiles';
import { listConnectionNotices } from '../connectionNotices';
import { useHome } from '../hooks';
import { formatWeekRange } from '../week';

function HeaderActions({ navigation }) {
  const user = useUser();

  return (
    <>
      <SearchButton />
      <Pressable
        aria-label="Settings"
        onPress={() => navigation.navigate(ROUTES.SETTINGS)}
        style={styles.settings}
      >
        <Avatar name={user.name || user.email} tone="accent" size={40} />
      </Pressable>
    </>
  );
}

function ConnectionNotices({ connections }) {
  const now = useNow();

  return listConnectionNotices(connections, now).map((notice) => (
    <Notice
      key={notice.title}
      {...notice}
      onAction={() => openConsole(connections.consoleUrl)}
      style={styles.notice}
    />
  ));
}

function WeekSummary({ home, navigation }) {
  const openAwaitingReply = () => openTab(navigation, TABS.INBOX, { filter: 'awaitingReply' });

  return (
    <>
      <ConnectionNotices connections={home.connections} />
      <IncomeTile
        income={home.income}
        isShopConnected={home.connections.shop.status === 'connected'}
        onPress={() => openTab(navigation, TABS.INSIGHTS, { section: 'income', period: 'week' })}
      />
      <StatTiles
        home={home}
        onOpenLeads={() => openTab(navigation, TABS.LEADS)}
        onOpenInbox={openAwaitingReply}
        onOpenAudience={() => openTab(navigation, TABS.INSIGHTS, { section: 'audience' })}
      />
      <ReplySoonCard
        conversations={home.replySoon}
        onOpenConversation={(conversationId) =>
          navigation.navigate(ROUTES.CONVERSATION, { conversationId })
        }
        onOpenInbox={openAwaitingReply}
      />
      <PipelineCard
        stages={home.stages}
        onOpenLeads={(stageId) => openTab(navigation, TABS.LEADS, { stageId })}
      />
    </>
  );
}

export function HomeScreen({ navigation }) {
  const homeQuery = useHome();
  const refreshControl = useRefreshControl(homeQuery.refetch);
  const scrollRef = useRef(null);
  useScrollToTop(scrollRef);

  return (
    <Screen hasBottomInset={false}>
      <LargeTitleHeader
        title="This week"
        overline={homeQuery.data ? formatWeekRange(homeQuery.data) : 'Monday – Sunday'}
        actions={<HeaderActions navigation={navigation} />}
      />
      <ScreenScrollView ref={scrollRef} refreshControl={refreshControl}>
        <QueryStates
          query={homeQuery}
          skeleton={<HomeSkeleton />}
          errorTitle="Couldn't load your week"
        >
          {(home) => <WeekSummary home={home} navigation={navigation} />}
        </QueryStates>
      </ScreenScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  settings: { alignItems: 'center', justifyContent: 'center' },
  notice: { marginBottom: 10 },
});
