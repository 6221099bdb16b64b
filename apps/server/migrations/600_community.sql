alter table songs
  add search_title text not null generated always as (search_form(title)) stored,
  -- When it first became public, which is its place in Community. Switching back and forth does
  -- not lift it to the top again.
  add listed_at timestamptz(3);

create function list_song() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  update songs set listed_at = now() where id = new.id;
  return null;
end $$;

-- Any BEFORE trigger on songs would make PostgreSQL work out search_title again on every edit.
create trigger list_song after insert or update of visibility on songs
for each row when (new.visibility = 'public' and new.listed_at is null)
execute function list_song();

create index community_songs on songs (listed_at, id)
where visibility = 'public' and deleted_at is null;

-- Private songs are in it too, because their published renders are found by title.
create index songs_by_title on songs using gin (search_title gin_trgm_ops) with (fastupdate = off);
