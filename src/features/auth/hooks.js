import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';

import { createQueryKey } from '../../api/queryKeys';
import { useServices } from '../../app/services';
import { endSession, startSession, updateProfile, useSessionStore } from '../../stores/session';
import { clearUserStorage } from '../../stores/userStorage';
import {
  fetchPasskeyOptions,
  fetchProfile,
  revokeSession,
  submitPassword,
  verifyPasskey,
} from './api';

// Another passkey attempt with the same challenge token cannot fix these.
const RESTART_ERROR_CODES = ['challenge_expired', 'no_workspace'];

const INITIAL_SIGN_IN_STATE = { challengeToken: null, isPending: false, error: null };

/** Runs the two sign-in steps. The passkey prompt opens as soon as the password is accepted. */
export function useSignIn() {
  const { passkeys } = useServices();
  const [state, setState] = useState(INITIAL_SIGN_IN_STATE);

  async function confirmPasskey(challengeToken) {
    setState({ challengeToken, isPending: true, error: null });
    try {
      const credential = await passkeys.getAssertion(await fetchPasskeyOptions(challengeToken));
      startSession(await verifyPasskey(challengeToken, credential));
    } catch (error) {
      const canRetry = !RESTART_ERROR_CODES.includes(error.code);
      setState({ challengeToken: canRetry ? challengeToken : null, isPending: false, error });
    }
  }

  async function signIn(credentials) {
    setState({ ...INITIAL_SIGN_IN_STATE, isPending: true });
    try {
      const { challengeToken } = await submitPassword(credentials);
      await confirmPasskey(challengeToken);
    } catch (error) {
      setState({ ...INITIAL_SIGN_IN_STATE, error });
    }
  }

  return {
    isPasskeyStep: state.challengeToken !== null,
    isPending: state.isPending,
    error: state.error,
    signIn,
    retryPasskey: () => confirmPasskey(state.challengeToken),
    restart: () => setState(INITIAL_SIGN_IN_STATE),
  };
}

/**
 * Ends the session on the device without waiting for the server, so that it works offline and the
 * server's `session.revoked` event is not mistaken for an expiry.
 */
export async function signOut() {
  const { token, user } = useSessionStore.getState();
  endSession();
  await Promise.allSettled([clearUserStorage(user.id), revokeSession(token)]);
}

/** Keeps the user and workspace of the stored session current. */
export function useProfileSync() {
  const { data: profile, dataUpdatedAt } = useQuery({
    queryKey: createQueryKey('profile'),
    queryFn: ({ signal }) => fetchProfile(signal),
    meta: { invalidateOn: ['workspace.updated', 'connection.updated'], persist: false },
  });

  useEffect(() => {
    if (profile) {
      updateProfile(profile);
    }
  }, [profile, dataUpdatedAt]);
}
