import { useNavigation } from '@react-navigation/native';
import { playedSlots } from '@stepjam/core/music';
import { orderedSamplers, type Sampler } from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { heardSamplers } from '../../audio/render/loadSounds.ts';
import { backToEditor } from '../../navigation/actions.ts';
import { useSongState } from '../../studio/useSong.ts';
import { useTrackName } from '../../studio/useTrackName.ts';
import type { OpenSong } from '../../sync/types.ts';
import { Banner } from '../../ui/Banner.tsx';

/** Names whatever would be missing from an export made now. */
export function MixNotices({ openSong }: { openSong: OpenSong }): ReactNode {
  const { t } = useTranslation('export');
  const navigation = useNavigation();
  const nameOf = useTrackName(openSong);
  const song = useSongState(openSong, ({ savedSong }) => savedSong);
  if (playedSlots(song).length === 0) return null;

  const samplers = orderedSamplers(song);
  const heard = heardSamplers(song);
  const soloed = samplers.filter(({ solo, muted }) => solo && !muted);
  const muted = samplers.filter((sampler) => sampler.muted);
  const soundless = heard.filter(({ sampleId }) => sampleId === null);

  const toMixer = backToEditor({ songId: song.id, tab: 'mixer' });
  const action = { label: t('mix.openMixer'), onPress: () => navigation.dispatch(toMixer) };

  function noticeOf(kind: 'soloed' | 'muted' | 'soundless', tracks: Sampler[]): ReactNode {
    const message = t(`mix.${kind}`, {
      count: tracks.length,
      names: tracks.map(nameOf).join(', '),
    });
    return tracks.length > 0 && <Banner tone="warning" message={message} action={action} />;
  }

  return (
    <>
      {heard.length === 0 && <Banner tone="warning" message={t('mix.silent')} />}
      {soloed.length > 0 ? noticeOf('soloed', soloed) : noticeOf('muted', muted)}
      {noticeOf('soundless', soundless)}
    </>
  );
}
