import { useNavigation, useScrollToTop } from '@react-navigation/native';
import { useCallback, useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { PagedList } from '../../../components/PagedList';
import { IsSlidingContext, SlidingCell, useRowSlide } from '../../../components/SlidingCell';
import { prependTopSpacer, TOP_SPACER } from '../../../components/topSpacer';
import { EmptyState, spacing } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { NotConnectedState } from '../../connections/components/NotConnectedState';
import { useConversationActions, useConversations } from '../hooks/conversations';
import { useSocialStatus } from '../hooks/replies';
import { ConnectionNotice } from './ConnectionNotice';
import { ConversationRow } from './ConversationRow';

const EMPTY_STATES = {
  all: {
    title: 'No conversations',
    message: 'DMs, story replies and keyword comments will show up here.',
  },
  awaitingReply: {
    title: "You're all caught up",
    message: 'Messages that need your reply will show up here, most urgent first.',
  },
  automated: {
    title: 'No automations running',
    message: 'When someone sends one of your keywords, you can follow the flow here.',
  },
  archived: {
    title: 'No archived conversations',
    message: 'Swipe a conversation left to archive it. A new message brings it back.',
  },
};

export function ConversationList({ filterName }) {
  const navigation = useNavigation();
  const list = useConversations(filterName);
  const { toggleArchived } = useConversationActions();
  const isOnline = useIsOnline();
  const socialStatus = useSocialStatus();
  const { isSliding, startSlide } = useRowSlide();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const openConversation = useCallback(
    (conversationId) => navigation.navigate(ROUTES.CONVERSATION, { conversationId }),
    [navigation],
  );
  const handleToggleArchived = useCallback(
    (conversation) => {
      startSlide();
      toggleArchived(conversation);
    },
    [startSlide, toggleArchived],
  );
  const items = useMemo(() => prependTopSpacer(list.data ?? []), [list.data]);
  const showsConnectState = socialStatus === 'not_connected' && list.data?.length === 0;

  return (
    <IsSlidingContext value={isSliding}>
      {!showsConnectState && <ConnectionNotice style={styles.notice} />}
      <PagedList
        ref={listRef}
        list={list}
        data={items}
        CellRendererComponent={SlidingCell}
        errorTitle="Couldn't load conversations"
        empty={
          showsConnectState ? (
            <NotConnectedState connection="social" />
          ) : (
            <EmptyState illustration="inbox" {...EMPTY_STATES[filterName]} />
          )
        }
        renderItem={({ item, index }) =>
          item === TOP_SPACER ? (
            <View style={styles.topSpacer} />
          ) : (
            <ConversationRow
              conversation={item}
              isFirst={index === 1}
              isLast={index === items.length - 1}
              canArchive={isOnline}
              onOpen={openConversation}
              onToggleArchived={handleToggleArchived}
            />
          )
        }
      />
    </IsSlidingContext>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
  topSpacer: { height: spacing.xs },
});
