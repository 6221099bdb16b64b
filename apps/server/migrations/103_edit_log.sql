create type edit_kind as enum ('edit', 'undo', 'revert', 'restore');

-- One row for each gesture, holding what it really did and the values that it replaced.
create table edits (
  song_id uuid not null references songs on delete cascade,
  version integer not null,
  -- No foreign key: an edit outlives its maker's account, and can still be reverted.
  user_id uuid not null,
  client_id text,
  seq integer,
  kind edit_kind not null,
  song_visibility song_visibility not null,
  change_count integer not null,
  changes jsonb not null,
  -- The part of a large edit that Activity shows. Null when that is all of it.
  outline jsonb,
  created_at timestamptz not null,
  primary key (song_id, version)
);

-- What happened while a song was private stays with its creator and the people they invited.
create function privately_readable_song() returns uuid language sql stable
return song_opened_as('creator', 'invited');

alter table edits enable row level security;
grant select, insert on edits to stepjam_user;

create policy reading on edits for select using (
  song_id = (select readable_song())
  and (song_visibility = 'public' or song_id = (select privately_readable_song()))
);
create policy adding on edits for insert
with check (song_id = (select editable_song()) and user_id = current_user_id());

-- How far each phone's outbox has been handled, so that a repeated request changes nothing.
create table sync_clients (
  song_id uuid not null references songs on delete cascade,
  user_id uuid not null references users on delete cascade,
  client_id text not null,
  last_seq integer not null default 0,
  refused jsonb not null default '[]',
  primary key (song_id, user_id, client_id)
) with (fillfactor = 70);

create index on sync_clients (user_id);

alter table sync_clients enable row level security;
grant select, insert, update (last_seq, refused) on sync_clients to stepjam_user;

create policy reading on sync_clients for select using (user_id = current_user_id());
create policy adding on sync_clients for insert
with check (song_id = (select editable_song()) and user_id = current_user_id());
create policy changing on sync_clients for update using (user_id = current_user_id());
