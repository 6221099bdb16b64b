alter table song_samples enable row level security;
grant select on song_samples to stepjam_user;
create policy readers on song_samples for select using (can_read_song(song_id));

alter table samples enable row level security;
grant select, insert, update (name, category, base_pitch, shared) on samples to stepjam_user;

-- A function, so that the planner looks up one sample's songs and never tests every song's.
create function is_in_readable_song(sample uuid) returns boolean language sql stable
return exists (select from song_samples where sample_id = sample);

create policy listeners on samples for select using (
  (shared and deleted_at is null and current_user_id() is not null)
  or owner_id = current_user_id()
  or is_in_readable_song(id)
);
create policy uploaders on samples for insert with check (
  source = 'user'
  and owner_id = current_user_id()
  and storage_path = 'samples/' || owner_id || '/' || id || '.wav'
);
create policy owners on samples for update
using (owner_id = current_user_id() and deleted_at is null);

alter table sample_drafts enable row level security;
grant select, insert on sample_drafts to stepjam_user;
create policy senders on sample_drafts
using (exists (select from uploads where uploads.id = sample_drafts.id));

-- Of the samples wanted, those that the caller may use in a song: shared ones, their own, and those
-- that it had already. The lock keeps them from being deleted before they are attached.
create function usable_samples(song uuid, wanted uuid[]) returns setof uuid
language sql security definer set search_path = public, pg_temp
begin atomic
  select id from samples
  where id = any(wanted)
    and can_edit_song(song)
    and (
      (shared and deleted_at is null)
      or owner_id = current_user_id()
      or exists (select from song_samples where song_id = song and sample_id = id)
    )
  for key share;
end;

-- The only way into song_samples.
create function attach_samples(song uuid, wanted uuid[]) returns void
language sql security definer set search_path = public, pg_temp
begin atomic
  insert into song_samples (song_id, sample_id)
  select song, usable_samples(song, wanted)
  on conflict do nothing;
end;

-- Deletes one of the caller's samples, or only hides it if a song uses it, whoever's that song is.
-- The lock waits for an edit that is adding it. Returns whether there was such a sample.
create function delete_sample(sample uuid) returns boolean
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from samples
  where id = sample and owner_id = current_user_id() and deleted_at is null
  for update;

  if not found then
    return false;
  elsif exists (select from song_samples where sample_id = sample) then
    update samples set deleted_at = now() where id = sample;
  else
    delete from samples where id = sample;
  end if;

  return true;
end $$;
