import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';

import { useIsOnline } from '../../../api/connectivity';
import { useRowSlide } from '../../../components/SlidingCell';
import { SteadyList } from '../../../components/SteadyList';
import { EmptyState, spacing } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { NotConnectedState } from '../../connections/components/NotConnectedState';
import { useSocialStatus } from '../../connections/hooks';
import { useConversationActions, useConversations } from '../hooks/conversations';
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
  const showsConnectState = socialStatus === 'not_connected' && list.data?.length === 0;

  return (
    <>
      {!showsConnectState && <ConnectionNotice style={styles.notice} />}
      <SteadyList
        list={list}
        rowNoun="conversation"
        topPadding={spacing.xs}
        isSliding={isSliding}
        errorTitle="Couldn't load conversations"
        empty={
          showsConnectState ? (
            <NotConnectedState connection="social" />
          ) : (
            <EmptyState illustration="inbox" {...EMPTY_STATES[filterName]} />
          )
        }
        renderRow={(conversation, position) => (
          <ConversationRow
            {...position}
            conversation={conversation}
            canArchive={isOnline}
            onOpen={openConversation}
            onToggleArchived={handleToggleArchived}
          />
        )}
      />
    </>
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: spacing.gutter, marginVertical: spacing.xs },
});
