create type sample_source as enum ('builtin', 'user');
create type sample_origin as enum ('sonic-pi', 'musescore', 'stepjam');
create type sample_category as enum (
  'kicks', 'snares', 'claps', 'hats', 'cymbals', 'toms', 'percussion', 'bass', 'keys', 'guitar',
  'mallets', 'strings', 'winds', 'leads', 'pads', 'vocals', 'effects'
);

create table samples (
  id uuid primary key,
  source sample_source not null,
  owner_id uuid references users on delete cascade,
  origin sample_origin,
  name text not null,
  search_name text not null generated always as (search_form(name)) stored,
  category sample_category not null,
  shared boolean not null check (shared or source = 'user'),

  storage_path text not null unique,
  duration_ms integer not null,
  size_bytes integer not null,
  base_pitch integer check (base_pitch between 0 and 127),
  loop_start_seconds double precision,
  loop_end_seconds double precision,
  peaks smallint[] not null,

  -- To the millisecond, so that a page's cursor holds it exactly.
  created_at timestamptz(3) not null default now(),
  -- Set when its owner deleted it but songs still use it. From then on it is for those songs alone.
  deleted_at timestamptz
);

create index on samples (owner_id);
create index on samples (deleted_at) where deleted_at is not null;
create index builtin_samples on samples (category, name) where source = 'builtin';

create index community_samples on samples (created_at, id)
where source = 'user' and shared and deleted_at is null;
create index community_samples_by_category on samples (category, created_at, id)
where source = 'user' and shared and deleted_at is null;
create index community_samples_by_trigram on samples using gin (search_name gin_trgm_ops)
with (fastupdate = off) where source = 'user' and shared and deleted_at is null;
-- The planner takes no statistics from a partial index, so this one covers every row.
create index samples_by_short_piece on samples using gin (short_pieces(search_name))
with (fastupdate = off);

create trigger remove_file after delete on samples for each row execute function remove_file();

-- What the uploader said about a sample whose audio has not all arrived.
create table sample_drafts (
  id uuid primary key references uploads on delete cascade,
  name text not null,
  category sample_category not null,
  shared boolean not null,
  base_pitch integer,
  takes_pitch_from_file boolean not null
);

-- Every sample that was ever added to a song. The row outlasts the track, so that undo and restore
-- can bring a track back with its sound.
create table song_samples (
  song_id uuid not null references songs on delete cascade,
  sample_id uuid not null references samples on delete cascade,
  primary key (song_id, sample_id)
);

create index on song_samples (sample_id);
