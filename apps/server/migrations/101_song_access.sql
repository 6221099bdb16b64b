create type song_standing as enum (
  'creator',
  'invited',
  'joined',   -- became a participant by editing a public song
  'visitor',  -- may read and edit a public song, and has not edited it yet
  'removed',  -- may read a public song, but was removed from it or blocked by its creator
  'outsider'  -- has no part in a private song
);

-- The one definition of who may do what with a song. Null when the song is deleted or unknown.
create function song_standing(song uuid, person uuid) returns song_standing
language plpgsql stable strict security definer set search_path = public, pg_temp as $$
declare
  standing song_standing;
begin
  select case
      when songs.owner_id = person then 'creator'
      when participants.is_invited then 'invited'
      when songs.visibility = 'private' then 'outsider'
      when participants.user_id is not null then 'joined'
      else 'visitor'
    end
  into standing
  from songs
  left join participants on participants.song_id = songs.id and participants.user_id = person
  where songs.id = song and songs.deleted_at is null;

  if standing is distinct from 'visitor' then
    return standing;
  end if;

  perform from removals where song_id = song and user_id = person
  union all
  select from blocks join songs on owner_id = blocker_id where id = song and blocked_id = person;

  return case when found then 'removed' else 'visitor' end;
end $$;

create function can_read_song(song uuid) returns boolean language sql stable
return coalesce(song_standing(song, current_user_id()) <> 'outsider', false);

create function can_edit_song(song uuid) returns boolean language sql stable
return coalesce(song_standing(song, current_user_id()) not in ('removed', 'outsider'), false);

create function takes_part_in_song(song uuid) returns boolean language sql stable
return coalesce(song_standing(song, current_user_id()) in ('creator', 'invited', 'joined'), false);

create function is_song_creator(song uuid) returns boolean language sql stable
return coalesce(song_standing(song, current_user_id()) = 'creator', false);

-- A song has up to 57,000 rows, too many to check access for each. So a transaction opens one song,
-- which checks it once, and the policies on a song's parts compare each row with the outcome. Until
-- then they show nothing. Call it after `act_as`.
create function open_song(song uuid, out standing song_standing) language plpgsql as $$
begin
  standing = song_standing(song, current_user_id());
  perform set_config('stepjam.song_id', song::text, true),
          set_config('stepjam.standing', coalesce(standing::text, ''), true);
end $$;

create function song_opened_as(variadic standings text[]) returns uuid language sql stable
return case
  when current_setting('stepjam.standing', true) = any(standings)
  then current_setting('stepjam.song_id')::uuid
end;

create function readable_song() returns uuid language sql stable
return song_opened_as('creator', 'invited', 'joined', 'visitor', 'removed');

create function editable_song() returns uuid language sql stable
return song_opened_as('creator', 'invited', 'joined', 'visitor');

alter table songs enable row level security;
grant select, insert on songs to stepjam_user;
grant update (
  visibility, title, bpm, swing, master_volume, delay_steps, delay_feedback, reverb_size,
  version, revision, thumbnail, last_editor_id, version_before_last_editor, updated_at, deleted_at
) on songs to stepjam_user;

-- The last line alone would do. The others spare a look-up for each row of a list, and each edit.
create policy readers on songs for select using (
  (owner_id = current_user_id() and deleted_at is null)
  or (visibility = 'public' and deleted_at is null and current_user_id() is not null)
  or id = readable_song()
  or can_read_song(id)
);
create policy creators on songs for insert with check (owner_id = current_user_id());
create policy editors on songs for update using (id = editable_song());

-- A policy cannot tell one column from another.
create function require_song_creator() returns trigger language plpgsql as $$
begin
  if row_security_active('songs') and old.owner_id is distinct from current_user_id() then
    raise insufficient_privilege using message = 'only the creator may do this to a song';
  end if;
  return new;
end $$;

create trigger creator_only after update of visibility, deleted_at on songs
for each row execute function require_song_creator();

alter table participants enable row level security;
grant select, insert, update (seen_version), delete on participants to stepjam_user;

create policy readers on participants for select
using (user_id = current_user_id() or can_read_song(song_id));
create policy joining on participants for insert with check (
  user_id = current_user_id()
  and not is_invited
  and (role, song_standing(song_id, user_id)) in (('creator', 'creator'), ('editor', 'visitor'))
);
create policy own_row on participants for update using (user_id = current_user_id());
create policy leaving_or_removing on participants for delete
using (role = 'editor' and (user_id = current_user_id() or is_song_creator(song_id)));

-- Of each song that the caller takes part in. The policy would check the song again for each person.
create function participant_counts() returns table (song_id uuid, participant_count integer)
language sql stable security definer set search_path = public, pg_temp
begin atomic
  select mine.song_id, (select count(*) from participants where song_id = mine.song_id)
  from participants as mine
  where user_id = current_user_id();
end;

alter table removals enable row level security;
grant select, insert, update (removed_at), delete on removals to stepjam_user;
create policy creators on removals using (is_song_creator(song_id));

alter table blocks enable row level security;
grant select, insert, delete on blocks to stepjam_user;
create policy blockers on blocks using (blocker_id = current_user_id());
