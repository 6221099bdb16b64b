import { useMemo } from 'react';

import { useSessionState } from '../../account/useSession.ts';
import { createHttp, type Http } from '../../api/http.ts';
import { useServices } from '../../services/useServices.ts';

/** Carries the present sign-in, if any: that is how confirming one's address keeps the password. */
export function useSignInHttp(): Http {
  const { fetch, serverUrl } = useServices();
  const token = useSessionState().signIn?.token;

  return useMemo(() => createHttp({ fetch, serverUrl, token }), [fetch, serverUrl, token]);
}
