import { create } from 'zustand';

const EMPTY_SESSION = { token: null, user: null, workspace: null };

/**
 * `status` is `restoring`, `signedIn`, `signedOut` or `expired`. `token`,
 * `user` and `workspace` are set only while it is `signedIn`.
 */
export const useSessionStore = create(() => ({
  ...EMPTY_SESSION,
  status: 'restoring',
  expiredEmail: null,
}));

export function startSession({ token, user, workspace }) {
  useSessionStore.setState({
    status: 'signedIn',
    token,
    user,
    workspace,
    expiredEmail: null,
  });
}

export function endSession() {
  useSessionStore.setState({
    ...EMPTY_SESSION,
    status: 'signedOut',
    expiredEmail: null,
  });
}

/** Ignores a late rejection of a token that is no longer the current one. */
export function expireSession(rejectedToken) {
  const { token, user } = useSessionStore.getState();
  if (token !== null && token === rejectedToken) {
    useSessionStore.setState({
      ...EMPTY_SESSION,
      status: 'expired',
      expiredEmail: user.email,
    });
  }
}

export function updateProfile({ user, workspace }) {
  if (useSessionStore.getState().user?.id === user.id) {
    useSessionStore.setState({ user, workspace });
  }
}

export function useUser() {
  return useSessionStore((session) => session.user);
}

export function useWorkspace() {
  return useSessionStore((session) => session.workspace);
}
