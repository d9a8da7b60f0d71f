import { Notice } from '../../../design-system';
import { useOpenConsole } from '../../connections/hooks';
import { useSocialStatus } from '../hooks/replies';

const RECONNECT_MESSAGE = 'New messages still arrive. Reconnect on the web to reply.';

const NOTICES = {
  not_connected: {
    title: "Instagram isn't connected",
    message: 'Connect it on the web to get and send messages.',
    actionLabel: 'Connect',
  },
  token_expired: {
    title: 'Instagram connection expired',
    message: RECONNECT_MESSAGE,
    actionLabel: 'Reconnect',
  },
  access_denied: {
    title: 'Instagram denied access',
    message: 'Reconnect on the web and allow access to messages.',
    actionLabel: 'Reconnect',
  },
};

/** Explains why replies cannot be sent. Renders nothing while Instagram is connected. */
export function ConnectionNotice({ style }) {
  const notice = NOTICES[useSocialStatus()];
  const openConsole = useOpenConsole();

  return notice ? <Notice tone="warning" {...notice} onAction={openConsole} style={style} /> : null;
}
