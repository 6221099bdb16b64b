import type { ActivityEntry } from '@stepjam/core/api/history';
import type { AppliedChange } from '@stepjam/core/song';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../../account/useAccount.ts';
import { listActivity } from '../../../api/history.ts';
import { orThrow } from '../../../api/orThrow.ts';
import { useSongState } from '../../../studio/useSong.ts';
import type { OpenSong } from '../../../sync/types.ts';
import { describeActivity, type DescribedEntry } from '../sentences/describeActivity.ts';
import { useWording } from '../sentences/useWording.ts';
import type { Wording } from '../sentences/wording.ts';
import { useLiveRefetch } from '../useLiveRefetch.ts';

const NO_ENTRIES: ActivityEntry[] = [];

interface Activity {
  entries: DescribedEntry[];
  /** It also knows the tracks that the entries have deleted. */
  wording: Wording;
  isPending: boolean;
  error: Error | null;
  retry: () => void;
}

/** The song's latest edits in words, kept up to date. */
export function useActivity(openSong: OpenSong): Activity {
  const { http } = useAccount();
  const {
    data = NO_ENTRIES,
    isPending,
    error,
    refetch,
  } = useQuery({
    queryKey: ['activity', openSong.id],
    queryFn: () => orThrow(listActivity(http, openSong.id)),
    // It changes with every edit, so it is not worth storing.
    gcTime: 0,
  });
  useLiveRefetch(openSong, refetch);

  const sampleIds = useMemo(
    () => data.flatMap(({ changes }) => changes.flatMap(sampleIdsOf)),
    [data],
  );
  const wording = useWording(openSong, sampleIds);
  const song = useSongState(openSong, ({ savedSong }) => savedSong);
  const entries = useMemo(() => describeActivity(wording, song, data), [wording, song, data]);

  const mentioned = entries.flatMap(({ sampler }) => sampler ?? []).reverse();
  const samplers = new Map(
    [...mentioned, ...wording.samplers.values()].map((sampler) => [sampler.id, sampler]),
  );

  return {
    entries,
    wording: { ...wording, samplers },
    isPending,
    error,
    retry: () => void refetch(),
  };
}

function sampleIdsOf({ fields, previous }: AppliedChange): string[] {
  return [fields.sampleId, previous.sampleId].filter((id) => typeof id === 'string');
}
