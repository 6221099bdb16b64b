import { DEFAULT_NOTE } from '@stepjam/core/song';

import { useToolbox } from '../toolbox.ts';

/** The length of an instrument's next note, in steps. */
export function useNoteLength(samplerId: string): [number, (lengthSteps: number) => void] {
  const [lengths, setLengths] = useToolbox('noteLengths');

  return [
    lengths[samplerId] ?? DEFAULT_NOTE.lengthSteps,
    (lengthSteps) => setLengths({ ...lengths, [samplerId]: lengthSteps }),
  ];
}
