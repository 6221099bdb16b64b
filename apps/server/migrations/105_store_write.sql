-- Whoever changes a song, or who may edit it, holds this advisory lock until they commit.
create function song_lock_key(song uuid) returns bigint language sql immutable
return uuid_hash_extended(song, 0);

-- Stores what a server has worked out for one request, as the person who sent it, in one round trip.
-- It stores nothing and answers false if the song is busy, or if anything that the server assumed
-- no longer holds: the song's revision, the person's standing or their client's last seq.
create function store_write(write jsonb) returns boolean language plpgsql as $$
declare
  song uuid := write ->> 'songId';
  person uuid := write ->> 'userId';
  client text := write ->> 'clientId';
  assumed_revision uuid := write #>> '{assumed,revision}';
  assumed_standing song_standing := write #>> '{assumed,standing}';
  assumed_seq integer := write #>> '{assumed,lastSeq}';
  edit_count integer := jsonb_array_length(write -> 'edits');
  written_at timestamptz := write ->> 'ts';
  current_visibility song_visibility;
begin
  if not pg_try_advisory_xact_lock(song_lock_key(song)) then
    return false;
  end if;

  perform act_as(person);

  if open_song(song) is distinct from assumed_standing then
    return false;
  end if;

  update songs
  set revision = (write ->> 'revision')::uuid,
    version = version + edit_count,
    thumbnail = coalesce(write -> 'thumbnail', thumbnail),
    updated_at = case when edit_count > 0 then written_at else updated_at end,
    last_editor_id = case when edit_count > 0 then person else last_editor_id end,
    version_before_last_editor = case
      when edit_count > 0 and last_editor_id <> person then version
      else version_before_last_editor
    end
  where id = song
    and revision = assumed_revision
    and assumed_seq = coalesce(
      (select last_seq from sync_clients where (song_id, user_id, client_id) = (song, person, client)),
      0
    )
  returning visibility into current_visibility;

  if not found then
    return false;
  end if;

  if client is not null then
    update sync_clients set last_seq = (write ->> 'lastSeq')::integer, refused = write -> 'refused'
    where (song_id, user_id, client_id) = (song, person, client);

    if not found then
      insert into sync_clients
      values (song, person, client, (write ->> 'lastSeq')::integer, write -> 'refused');
    end if;
  end if;

  if edit_count = 0 then
    return true;
  end if;

  if assumed_standing = 'visitor' then
    insert into participants (song_id, user_id, seen_version)
    select id, person, version from songs where id = song
    on conflict do nothing;
  end if;

  insert into edits (
    song_id, version, user_id, client_id, seq, kind,
    song_visibility, change_count, changes, outline, created_at
  )
  select song, version, person, client, seq, kind,
    current_visibility, jsonb_array_length(changes), changes, outline, written_at
  from jsonb_to_recordset(write -> 'edits')
    as (version integer, seq integer, kind edit_kind, changes jsonb, outline jsonb);

  perform store_content(song, write -> 'changed');
  return true;
end $$;
