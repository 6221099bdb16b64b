-- A file on its way to storage, be it a sample or an export. A finished upload is kept until it
-- expires, so that a sender who missed the last reply can ask again.
create table uploads (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  -- Where the whole file goes. Until then its chunks wait under uploads/<id>/.
  storage_path text not null unique,
  size_bytes integer not null check (size_bytes > 0),
  received_bytes integer not null default 0 check (received_bytes between 0 and size_bytes),
  chunk_paths text[] not null default '{}',
  is_finished boolean not null default false,
  updated_at timestamptz not null default now()
);

create index on uploads (user_id);

alter table uploads enable row level security;
grant select, insert, delete on uploads to stepjam_user;
grant update (received_bytes, chunk_paths, is_finished, updated_at) on uploads to stepjam_user;
create policy senders on uploads using (user_id = current_user_id());

-- Rows also go by cascade, with a song or an account. So triggers remove their files, not routes.
create function remove_file() returns trigger language plpgsql as $$
begin
  perform enqueue_job('remove-from-storage', json_build_object('path', old.storage_path));
  return null;
end $$;

create function remove_chunks() returns trigger language plpgsql as $$
begin
  perform enqueue_job('remove-from-storage', json_build_object('path', 'uploads/' || old.id));
  return null;
end $$;

create trigger remove_chunks after delete or update of is_finished on uploads
for each row execute function remove_chunks();

-- For a file that was stored but never recorded. The job spares one that a row names.
create trigger remove_file after delete on uploads for each row execute function remove_file();
