create type song_visibility as enum ('public', 'private');

-- Domains rather than table constraints, which PostgreSQL would prepare anew for every edit.
create domain song_title as text check (char_length(value) between 1 and 60);
create domain tempo as integer check (value between 40 and 240);
create domain swing_percent as integer check (value between 0 and 75);
create domain fraction as double precision check (value between 0 and 1);

create table songs (
  id uuid primary key,
  owner_id uuid not null references users on delete cascade,
  visibility song_visibility not null,
  title song_title not null,
  bpm tempo not null,
  swing swing_percent not null,
  master_volume fraction not null,
  delay_steps integer not null,
  delay_feedback fraction not null,
  reverb_size fraction not null,

  -- The number of edits so far.
  version integer not null default 0,
  -- Replaced by every write, so that a server can tell whether its copy of the song is current.
  revision uuid not null default gen_random_uuid(),
  -- The first measure of a few tracks, for lists to draw.
  thumbnail jsonb not null default '[]',
  -- Between them, these two give any reader the last version that someone else made. The id has no
  -- foreign key, because the index for one would have to be rewritten by every edit.
  last_editor_id uuid,
  version_before_last_editor integer not null default 0,

  -- The credit of a remix outlives the original.
  remix_of_id uuid references songs on delete set null,
  remix_of_owner_id uuid references users on delete set null,
  remix_of_title text,

  created_at timestamptz not null default now(),
  -- Left without an index on purpose: every edit changes it.
  updated_at timestamptz not null default now(),
  deleted_at timestamptz
) with (fillfactor = 70);

create index on songs (owner_id);
create index on songs (remix_of_id) where remix_of_id is not null;
create index on songs (remix_of_owner_id) where remix_of_owner_id is not null;
create index on songs (deleted_at) where deleted_at is not null;

create type participant_role as enum ('creator', 'editor');

create table participants (
  song_id uuid not null references songs on delete cascade,
  user_id uuid not null references users on delete cascade,
  role participant_role not null default 'editor',
  -- False for someone who joined a public song by editing it.
  is_invited boolean not null default false,
  seen_version integer not null default 0,
  joined_at timestamptz not null default now(),
  primary key (song_id, user_id)
);

create index on participants (user_id);

-- Keeps a removed person from joining a public song again by editing it.
create table removals (
  song_id uuid not null references songs on delete cascade,
  user_id uuid not null references users on delete cascade,
  removed_at timestamptz not null default now(),
  primary key (song_id, user_id)
);

create index on removals (user_id);

-- The same, for every song of the blocker's.
create table blocks (
  blocker_id uuid not null references users on delete cascade,
  blocked_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now(),
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);

create index on blocks (blocked_id);
