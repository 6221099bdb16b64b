create type version_reason as enum ('before_edits', 'before_restore', 'named');

create table song_versions (
  id uuid primary key default gen_random_uuid(),
  song_id uuid not null references songs on delete cascade,
  version integer not null,
  reason version_reason not null,
  name text check ((name is not null) = (reason = 'named')),
  user_id uuid references users on delete set null,
  -- Whose edit the song ended with. Thinning keeps the creator's and invited people's work by it.
  last_editor_id uuid,
  song_visibility song_visibility not null,
  note_count integer not null,
  thumbnail jsonb not null,
  content bytea not null,
  -- How many it has outlasted: 1 after that of its day, 2 after that of its month.
  thinnings smallint not null default 0,
  created_at timestamptz not null default clock_timestamp()
);

-- It arrives compressed.
alter table song_versions alter content set storage external;

create index on song_versions (song_id, created_at, id);
create index on song_versions (user_id, song_id, created_at);
create index on song_versions (thinnings, created_at) where reason <> 'named' and thinnings < 2;

alter table song_versions enable row level security;
grant select, insert, delete on song_versions to stepjam_user;

create policy reading on song_versions for select using (
  song_id = (select readable_song())
  and (song_visibility = 'public' or song_id = (select privately_readable_song()))
);
create policy adding on song_versions for insert
with check (song_id = (select editable_song()) and user_id = current_user_id());
create policy deleting on song_versions for delete
using (song_id = (select editable_song()) and user_id = current_user_id() and reason = 'named');
