import { EmptyState } from '../../../design-system';
import { useOpenConsole } from '../hooks';

const CONTENT = {
  social: {
    title: 'Connect Instagram',
    message: 'Connect your professional account on the web, and its activity will show up here.',
  },
  shop: {
    title: 'Connect your shop',
    message: 'Connect your shop on the web, and its orders and income will show up here.',
  },
};

/** `connection` is `social` or `shop`. Other props go to `EmptyState` and take precedence. */
export function NotConnectedState({ connection, ...stateProps }) {
  const openConsole = useOpenConsole();

  return (
    <EmptyState
      illustration="notConnected"
      {...CONTENT[connection]}
      actionLabel="Connect on the web"
      actionIcon="open-in-new"
      onAction={openConsole}
      {...stateProps}
    />
  );
}
