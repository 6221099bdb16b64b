import { createContext } from 'react';

import { useProvided } from '../ui/useProvided.ts';
import type { Services } from './services.ts';

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  return useProvided(ServicesContext, 'App');
}
