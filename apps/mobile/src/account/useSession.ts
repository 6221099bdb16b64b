import { createContext } from 'react';
import { useStore } from 'zustand';

import { useProvided } from '../ui/useProvided.ts';
import type { Session, SessionState } from './session.ts';

export const SessionContext = createContext<Session | null>(null);

export function useSession(): Session {
  return useProvided(SessionContext, 'App');
}

export function useSessionState(): SessionState {
  return useStore(useSession().store);
}
