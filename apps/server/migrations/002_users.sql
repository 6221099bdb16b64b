create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null unique check (email = lower(email)),
  email_confirmed_at timestamptz,
  -- Null for someone who signs in by magic link only.
  password_hash text,
  -- Empty until chosen. It is never made from the address, which others must not see.
  display_name text not null default '',
  language text not null default 'en' check (language in ('en', 'it')),
  created_at timestamptz not null default now()
);

grant select (id, display_name) on users to stepjam_user;

-- One row for each signed-in device. The restricted role cannot see them.
create table sessions (
  -- The hash of the bearer token.
  id text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now()
);

create index on sessions (user_id);
