-- What Community lists: each song that has been public, and each published render. Triggers copy
-- here all that a page is chosen by, so that one narrow table answers every search.
create table listings (
  id uuid primary key generated always as (coalesce(publication_id, song_id)) stored,
  song_id uuid not null references songs on delete cascade,
  publication_id uuid unique references publications on delete cascade,
  -- A song keeps its row while private, so switching back and forth does not lift it to the top.
  -- To the millisecond, so that a page's cursor holds it exactly.
  listed_at timestamptz(3) not null default now(),

  owner_id uuid,
  search_title text,
  is_shown boolean not null default false,
  -- Of its song's rows that are shown.
  is_newest boolean not null default false
);

create index on listings (song_id);
create index newest_listings on listings (listed_at, id) where is_shown;
create index newest_renders on listings (listed_at, id) where is_shown and publication_id is not null;

-- The planner takes no statistics from a partial index, so the second covers every row.
create index listings_by_trigram on listings using gin (search_title gin_trgm_ops)
with (fastupdate = off) where is_shown;
create index listings_by_short_piece on listings using gin (short_pieces(search_title))
with (fastupdate = off);

create function refresh_listings(song songs) returns void language sql
begin atomic
  update listings
  set owner_id = (song).owner_id,
    search_title = search_form((song).title),
    is_shown = (song).deleted_at is null
      and ((song).visibility = 'public' or publication_id is not null)
  where song_id = (song).id;

  update listings
  set is_newest = id in (
    select id from listings where song_id = (song).id and is_shown
    order by listed_at desc, id desc limit 1
  )
  where song_id = (song).id;
end;

create function list_song() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if new.visibility = 'public' then
    insert into listings (song_id) values (new.id) on conflict do nothing;
  end if;

  perform refresh_listings(new);
  return null;
end $$;

create trigger list_new_song after insert on songs
for each row when (new.visibility = 'public') execute function list_song();

create trigger list_changed_song after update of title, visibility, owner_id, deleted_at on songs
for each row when (
  (old.title, old.visibility, old.owner_id, old.deleted_at)
  is distinct from (new.title, new.visibility, new.owner_id, new.deleted_at)
)
execute function list_song();

create function list_render() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into listings (song_id, publication_id, listed_at)
  select song_id, new.id, new.published_at from exports where id = new.export_id;
  return null;
end $$;

create trigger list_render after insert on publications for each row execute function list_render();

create function relist_song() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  song songs;
begin
  -- Without the lock, this and a change to the song that is under way could miss each other.
  select * into song from songs where id = coalesce(new.song_id, old.song_id) for no key update;

  perform refresh_listings(song);
  return null;
end $$;

create trigger relist_for_new_render after insert on listings
for each row when (new.publication_id is not null) execute function relist_song();

create trigger relist_for_gone_render after delete on listings
for each row when (old.publication_id is not null) execute function relist_song();
