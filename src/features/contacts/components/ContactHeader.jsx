import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { useIsOnline } from '../../../api/connectivity';
import { openLink } from '../../../components/openLink';
import { useCopyText } from '../../../components/useCopyText';
import { ActionSheet, BackHeader, IconButton, Text } from '../../../design-system';
import { describeContact, getInstagramProfileUrl } from '../identity';
import { DeleteContactSheet } from './DeleteContactSheet';

/** Closes the Contact screen, and also the deleted conversation if that is beneath it. */
function closeContactScreens(navigation, { conversationId }) {
  if (!navigation.isFocused()) {
    return;
  }
  const { index, routes } = navigation.getState();
  const isAboveConversation = routes[index - 1]?.params?.conversationId === conversationId;
  navigation.pop(isAboveConversation ? 2 : 1);
}

export function ContactHeader({ contact, isTitleVisible, onEdit, onOpenConversation }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const copyText = useCopyText();
  const [openSheet, setOpenSheet] = useState(null);
  const { title } = describeContact(contact);
  const closeSheet = () => setOpenSheet(null);

  const actions = [
    { label: 'Edit name and email', icon: 'pencil-outline', disabled: !isOnline, onPress: onEdit },
    contact.email && {
      label: 'Copy email',
      description: contact.email,
      icon: 'content-copy',
      onPress: () => copyText(contact.email),
    },
    {
      label: 'Delete contact',
      icon: 'trash-can-outline',
      isDestructive: true,
      disabled: !isOnline,
      onPress: () => setOpenSheet('delete'),
    },
  ].filter(Boolean);

  return (
    <>
      <BackHeader
        hasBorder={isTitleVisible}
        onBack={navigation.goBack}
        actions={
          <>
            {Boolean(contact.handle) && (
              <IconButton
                icon="instagram"
                label="Open Instagram profile"
                onPress={() => openLink(getInstagramProfileUrl(contact.handle))}
              />
            )}
            {onOpenConversation && (
              <IconButton
                icon="message-text-outline"
                label="Open conversation"
                onPress={onOpenConversation}
              />
            )}
            <IconButton icon="dots-horizontal" label="More" onPress={() => setOpenSheet('menu')} />
          </>
        }
      >
        {isTitleVisible && (
          <Text variant="section" numberOfLines={1}>
            {title}
          </Text>
        )}
      </BackHeader>
      <ActionSheet
        isOpen={openSheet === 'menu'}
        title={title}
        actions={actions}
        onClose={closeSheet}
      />
      {openSheet === 'delete' && (
        <DeleteContactSheet
          contact={contact}
          onDeleted={() => closeContactScreens(navigation, contact)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
