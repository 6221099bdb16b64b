create domain pattern_number as smallint check (value between 1 and 8);
create domain step_number as smallint check (value between 0 and 127);
create domain midi_number as smallint check (value between 0 and 127);

create table patterns (
  song_id uuid not null references songs on delete cascade,
  index pattern_number not null,
  length_measures smallint not null check (length_measures in (1, 2, 4, 8)),
  primary key (song_id, index)
);

create type sampler_kind as enum ('drum', 'instrument');
create type musical_mode as enum (
  'ionian', 'dorian', 'phrygian', 'lydian', 'mixolydian', 'aeolian', 'locrian'
);

-- Phones make the ids of samplers and slots, so each is trusted to be unique only within its song.
create table samplers (
  song_id uuid not null references songs on delete cascade,
  id uuid not null,
  kind sampler_kind not null,
  slot smallint not null check (slot between 1 and 8),
  -- No foreign key: a song changes only through its log, so this outlives a sample that has gone.
  sample_id uuid,
  attack double precision not null,
  decay double precision not null,
  sustain fraction not null,
  release double precision not null,
  lp_cutoff double precision not null,
  lp_res fraction not null,
  hp_cutoff double precision not null,
  hp_res fraction not null,
  root_note midi_number not null,
  mode musical_mode not null,
  trim_start fraction not null,
  trim_end fraction not null,
  tune double precision not null,
  choke_group smallint not null,
  mono boolean not null,
  glide double precision not null,
  volume fraction not null,
  pan double precision not null check (pan between -1 and 1),
  delay_send fraction not null,
  reverb_send fraction not null,
  muted boolean not null,
  solo boolean not null,
  primary key (song_id, id),
  -- Checked after each statement rather than each row, so that two samplers can swap slots.
  unique (song_id, kind, slot) deferrable
);

create index on samplers (id);

create table notes (
  song_id uuid not null,
  sampler_id uuid not null,
  pattern pattern_number not null,
  step step_number not null,
  pitch midi_number not null,
  length_steps smallint not null,
  velocity midi_number not null,
  roll smallint not null,
  pitch_offset double precision not null,
  overrides jsonb,
  primary key (song_id, sampler_id, pattern, step, pitch),
  foreign key (song_id, sampler_id) references samplers on delete cascade
);

create table slots (
  song_id uuid not null references songs on delete cascade,
  id uuid not null,
  pattern smallint not null check (pattern between 0 and 8),
  position text not null,
  muted_sampler_ids uuid[] not null,
  primary key (song_id, id)
);

do $$
declare
  part text;
begin
  foreach part in array array['patterns', 'samplers', 'notes', 'slots'] loop
    execute format(
      'alter table %1$I enable row level security;
       grant select, insert, update, delete on %1$I to stepjam_user;
       create policy reading on %1$I for select using (song_id = (select readable_song()));
       create policy adding on %1$I for insert with check (song_id = (select editable_song()));
       create policy changing on %1$I for update using (song_id = (select editable_song()));
       create policy deleting on %1$I for delete using (song_id = (select editable_song()));',
      part
    );
  end loop;
end $$;
