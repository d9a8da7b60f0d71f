import { View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useIsOnline } from '../../../api/connectivity';
import { QueryStates } from '../../../components/QueryStates';
import {
  BackHeader,
  ConfirmSheet,
  createThemedStyles,
  EmptyState,
  Screen,
} from '../../../design-system';
import { getContactDisplayName } from '../../../utils/names';
import { MergeSheet } from '../../contacts/components/MergeSheet';
import { useContact } from '../../contacts/hooks';
import { useSaveEmail } from '../../contacts/useSaveEmail';
import { AutomationBar } from '../components/AutomationBar';
import { ClosedComposer, Composer } from '../components/Composer';
import { ConversationHeader } from '../components/ConversationHeader';
import { Transcript } from '../components/Transcript';
import { TranscriptSkeleton } from '../components/TranscriptSkeleton';
import { useConversation } from '../hooks/conversations';
import { useReplies } from '../hooks/replies';

function Conversation({ conversation }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { data: contactDetails } = useContact(conversation.contactId);
  const { saveEmail, mergeSheetProps } = useSaveEmail(contactDetails ?? conversation.contact);
  const isOnline = useIsOnline();
  const replies = useReplies(conversation);

  return (
    <>
      <ConversationHeader conversation={conversation} contactDetails={contactDetails} />
      <AutomationBar conversation={conversation} />
      <KeyboardAvoidingView
        behavior="padding"
        automaticOffset
        // The keyboard covers the footer's bottom inset.
        keyboardVerticalOffset={-insets.bottom}
        style={styles.body}
      >
        <Transcript
          conversation={conversation}
          canSend={replies.canSend}
          onRetry={replies.retryMessage}
          onSaveEmail={isOnline ? saveEmail : null}
        />
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          {replies.isWindowOpen ? (
            <Composer
              conversation={conversation}
              canSend={replies.canSend}
              onSend={replies.sendDraft}
            />
          ) : (
            <ClosedComposer conversation={conversation} />
          )}
        </View>
      </KeyboardAvoidingView>
      <MergeSheet {...mergeSheetProps} />
      <ConfirmSheet
        isOpen={replies.isStopPromptOpen}
        title="Stop the automation?"
        message={`Replying yourself stops the automated messages to ${getContactDisplayName(conversation.contact)}. You can only resume them on the web.`}
        confirmLabel="Stop and send"
        onConfirm={replies.confirmStop}
        onClose={replies.cancelStop}
      />
    </>
  );
}

export function ConversationScreen({ navigation, route }) {
  const query = useConversation(route.params.conversationId);

  return (
    <Screen hasBottomInset={false}>
      {!query.data && <BackHeader hasBorder title="Conversation" onBack={navigation.goBack} />}
      <QueryStates
        query={query}
        skeleton={<TranscriptSkeleton />}
        errorTitle="Couldn't load this conversation"
        empty={
          <EmptyState
            illustration="inbox"
            title="Conversation not found"
            message="Its contact has been deleted."
            actionLabel="Go back"
            onAction={navigation.goBack}
          />
        }
      >
        {(conversation) => <Conversation conversation={conversation} />}
      </QueryStates>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  body: { flex: 1 },
  footer: {
    flexShrink: 1,
    paddingTop: spacing.xxs,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
