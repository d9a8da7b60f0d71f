import { Notice } from '../../../design-system';
import { useOpenConsole, useSocialStatus } from '../../connections/hooks';

const NOTICES = {
  not_connected: {
    title: "Instagram isn't connected",
    message: 'Connect on the web to reply.',
    actionLabel: 'Connect',
  },
  token_expired: {
    title: 'Instagram connection expired',
    message: 'Reconnect on the web to reply.',
    actionLabel: 'Reconnect',
  },
  access_denied: {
    title: 'Instagram denied access',
    message: 'Allow message access on the web.',
    actionLabel: 'Reconnect',
  },
};

/** Explains why replies cannot be sent. Renders nothing while Instagram is connected. */
export function ConnectionNotice({ style }) {
  const notice = NOTICES[useSocialStatus()];
  const openConsole = useOpenConsole();

  return notice ? <Notice tone="warning" {...notice} onAction={openConsole} style={style} /> : null;
}
