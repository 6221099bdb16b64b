create type export_status as enum ('queued', 'rendering', 'done', 'failed');

create table exports (
  id uuid primary key default gen_random_uuid(),
  song_id uuid not null references songs on delete cascade,
  user_id uuid not null references users on delete cascade,
  status export_status not null default 'queued',
  -- Whether the song had a sound whose licence asks for a credit.
  credits_musescore boolean not null default false,
  storage_path text not null unique
    generated always as ('exports/' || song_id::text || '/' || id::text || '.ogg') stored,
  -- Known, and counted towards the quota, from the first chunk on.
  size_bytes integer not null default 0,
  duration_ms integer not null default 0,
  created_at timestamptz not null default now()
);

create index on exports (song_id);
create index on exports (user_id);
create index on exports (created_at) where status <> 'done';

create trigger remove_file after delete on exports for each row execute function remove_file();

-- An export that anyone may hear. Its id is the secret part of the public URL, so that publishing
-- again does not revive an old link.
create table publications (
  id uuid primary key default gen_random_uuid(),
  export_id uuid not null unique references exports on delete cascade,
  published_at timestamptz(3) not null default now()
);

alter table exports enable row level security;
grant select, delete on exports to stepjam_user;
grant insert (song_id, user_id, credits_musescore) on exports to stepjam_user;
grant update (status, size_bytes, duration_ms) on exports to stepjam_user;

-- An export may date from the song's private time, so those who only walked in see their own.
create policy readers on exports for select using (
  song_standing(song_id, current_user_id()) in ('creator', 'invited')
  or (user_id = current_user_id() and takes_part_in_song(song_id))
);
create policy participants on exports for insert
with check (user_id = current_user_id() and takes_part_in_song(song_id));
create policy makers on exports for update
using (user_id = current_user_id() and status <> 'done') with check (true);
create policy makers_and_creators on exports for delete
using (is_song_creator(song_id) or (user_id = current_user_id() and takes_part_in_song(song_id)));

-- All that the caller has made, even in songs that they have left, which the policies would hide.
-- A deleted song's exports go within the hour.
create function export_usage(out export_count integer, out size_bytes double precision)
language sql stable security definer set search_path = public, pg_temp
begin atomic
  select count(*), coalesce(sum(size_bytes), 0)
  from exports join songs on songs.id = song_id
  where user_id = current_user_id() and deleted_at is null;
end;

create function may_publish(export uuid) returns boolean language sql stable
return is_song_creator((select song_id from exports where id = export));

alter table publications enable row level security;
grant select, insert (export_id), delete on publications to stepjam_user;

create policy readers on publications for select using (current_user_id() is not null);
create policy publishing on publications for insert with check (may_publish(export_id));
create policy unpublishing on publications for delete using (may_publish(export_id));
