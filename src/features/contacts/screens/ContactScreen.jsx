import { useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';

import { QueryStates } from '../../../components/QueryStates';
import { BackHeader, EmptyState, Screen } from '../../../design-system';
import { ROUTES } from '../../../navigation/routes';
import { ClaimedEmailNotice } from '../components/ClaimedEmailNotice';
import { ContactHeader } from '../components/ContactHeader';
import { ContactNotes } from '../components/ContactNotes';
import { ContactProfile } from '../components/ContactProfile';
import { ContactSkeleton } from '../components/ContactSkeleton';
import { ContactStats } from '../components/ContactStats';
import { ContactTags } from '../components/ContactTags';
import { ContactTimeline } from '../components/ContactTimeline';
import { EditContactSheet } from '../components/EditContactSheet';
import { NoteSheet } from '../components/NoteSheet';
import { useIsRemovingContact } from '../contactMutations';
import { useContact, useTimeline } from '../hooks';
import { useNoteDraft } from '../noteDraft';
import { useNotes } from '../noteHooks';
import { TIMELINE_FILTERS } from '../timelineEvents';

const [ALL_EVENTS_FILTER] = TIMELINE_FILTERS;
// The scroll offset at which the profile's name has left the viewport.
const TITLE_SCROLL_OFFSET = 40;

function Contact({ contact, notes, onOpenNote, ...timelineProps }) {
  const navigation = useNavigation();
  const [isEditing, setIsEditing] = useState(false);
  const [isTitleVisible, setIsTitleVisible] = useState(false);
  const { conversationId } = contact;

  const openConversation = useCallback(
    () => navigation.navigate(ROUTES.CONVERSATION, { conversationId }, { pop: true }),
    [navigation, conversationId],
  );
  const onOpenConversation = conversationId ? openConversation : undefined;
  const showRemainingContact = ({ id }) => navigation.setParams({ contactId: id });

  return (
    <>
      <ContactHeader
        contact={contact}
        isTitleVisible={isTitleVisible}
        onEdit={() => setIsEditing(true)}
        onOpenConversation={onOpenConversation}
      />
      <ContactTimeline
        {...timelineProps}
        onOpenConversation={onOpenConversation}
        onScroll={(offset) => setIsTitleVisible(offset > TITLE_SCROLL_OFFSET)}
      >
        <ContactProfile contact={contact} onEdit={() => setIsEditing(true)} />
        <ClaimedEmailNotice contact={contact} onMerged={showRemainingContact} />
        <ContactStats contact={contact} />
        <ContactTags contact={contact} />
        <ContactNotes list={notes} onOpenNote={onOpenNote} />
      </ContactTimeline>
      {isEditing && (
        <EditContactSheet
          contact={contact}
          onMerged={showRemainingContact}
          onClose={() => setIsEditing(false)}
        />
      )}
    </>
  );
}

export function ContactScreen({ navigation, route }) {
  const { contactId } = route.params;
  const query = useContact(contactId);
  // The notes and the timeline load in parallel with the contact.
  const notes = useNotes(contactId);
  const [filter, setFilter] = useState(ALL_EVENTS_FILTER);
  const timeline = useTimeline(contactId, filter.types);
  const isRemoving = useIsRemovingContact(contactId);
  const { note, openNote, storeDraft, closeNote } = useNoteDraft(contactId);

  const missingContactState = (
    <EmptyState
      illustration="search"
      title="Contact not found"
      message="This contact was deleted or merged with another one."
      actionLabel="Go back"
      onAction={navigation.goBack}
    />
  );

  return (
    <Screen hasBottomInset={false}>
      {!query.data && <BackHeader onBack={navigation.goBack} />}
      <QueryStates
        query={query}
        skeleton={<ContactSkeleton />}
        errorTitle="Couldn't load this contact"
        empty={isRemoving ? <ContactSkeleton /> : missingContactState}
      >
        {(contact) => (
          <Contact
            key={contact.id}
            contact={contact}
            notes={notes}
            timeline={timeline}
            filter={filter}
            onFilterChange={setFilter}
            onOpenNote={openNote}
            onRefresh={() => Promise.all([query.refetch(), notes.refetch()])}
          />
        )}
      </QueryStates>
      {/* Outside `Contact`, so that typed text survives a teammate's deletion of the contact. */}
      {note && (
        <NoteSheet
          contactId={contactId}
          note={note}
          onChangeBody={storeDraft}
          onClose={closeNote}
        />
      )}
    </Screen>
  );
}
