import {
  deleteNote,
  fieldsOfNote,
  hasOverrides,
  NO_OVERRIDES,
  noteAt,
  type NoteFields,
  TONE_FIELDS,
  updateNote,
} from '@stepjam/core/song';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useNoteNames } from '../../../i18n/useNoteNames.ts';
import type { ScreenProps } from '../../../navigation/routes.ts';
import { useCloseWhen } from '../../../navigation/useCloseWhen.ts';
import { useOpenSong } from '../../../studio/useOpenSong.ts';
import { usePlayer } from '../../../studio/usePlayer.ts';
import { useSong } from '../../../studio/useSong.ts';
import { useTrackName } from '../../../studio/useTrackName.ts';
import { Button } from '../../../ui/Button.tsx';
import { trackColor } from '../../../ui/theme.ts';
import { FieldRow } from '../controls/FieldRow.tsx';
import type { Field } from '../controls/useFieldSlider.ts';
import { EnvelopeGraph } from './EnvelopeGraph.tsx';
import { SoundSheet } from './SoundSheet.tsx';

/** A drum plays its sample through, so its notes have no length to set. */
const OWN_FIELDS = {
  drum: ['velocity', 'pitchOffset', 'roll'],
  instrument: ['velocity', 'pitchOffset', 'lengthSteps', 'roll'],
} as const;

export function NoteDetailScreen({ route }: ScreenProps<'NoteDetail'>): ReactNode {
  const { songId, ...place } = route.params;
  const { t } = useTranslation('sound');
  const { pitchName } = useNoteNames();
  const player = usePlayer();
  const openSong = useOpenSong(songId);
  const nameOf = useTrackName(openSong);
  const sampler = useSong(openSong, (song) => song.samplers.get(place.samplerId));
  const note = useSong(openSong, (song) => noteAt(song, place));

  useCloseWhen(!note);
  if (!sampler || !note) return null;

  function audition(): void {
    const { song } = openSong.store.getState();
    const edited = noteAt(song, place);
    if (edited) player.audition(song, [edited]);
  }

  function fieldOf(name: keyof NoteFields, value: number): Field {
    return {
      openSong,
      name,
      value,
      toChange: (next) => updateNote(place, { [name]: next }),
      onEdited: audition,
    };
  }

  const color = trackColor(sampler);
  const where = { step: note.step + 1, pitch: pitchName(note.pitch, sampler) };
  const reset = (
    <Button
      compact
      variant="link"
      label={t('note.reset')}
      disabled={!hasOverrides(note)}
      testID="reset-note"
      onPress={() => openSong.edit([updateNote(place, NO_OVERRIDES)])}
    />
  );

  return (
    <SoundSheet
      title={nameOf(sampler)}
      subtitle={t(sampler.kind === 'drum' ? 'note.step' : 'note.pitchAndStep', where)}
      actions={reset}
      testID="note-detail"
    >
      <View>
        {OWN_FIELDS[sampler.kind].map((name) => (
          <FieldRow key={name} color={color} {...fieldOf(name, note[name])} />
        ))}
      </View>

      <EnvelopeGraph openSong={openSong} sampler={sampler} overrides={fieldsOfNote(note)} />
      <View>
        {TONE_FIELDS.map((name) => (
          <FieldRow
            key={name}
            color={color}
            inherited={note[name] === undefined}
            {...fieldOf(name, note[name] ?? sampler[name])}
          />
        ))}
      </View>

      <Button
        variant="danger"
        icon={Trash}
        label={t('note.delete')}
        onPress={() => openSong.edit([deleteNote(place)])}
      />
    </SoundSheet>
  );
}
