import type { Kit } from '@stepjam/core/api/library';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useAccount } from '../account/useAccount.ts';
import { listKits } from '../api/library.ts';
import { orThrow } from '../api/orThrow.ts';

export function useKits(): UseQueryResult<Kit[]> {
  const { http } = useAccount();
  return useQuery({ queryKey: ['kits'], queryFn: () => orThrow(listKits(http)) });
}
