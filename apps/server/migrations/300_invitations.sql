create type invitation_status as enum ('pending', 'accepted', 'revoked', 'expired');

create table invitations (
  id uuid primary key default gen_random_uuid(),
  song_id uuid not null references songs on delete cascade,
  -- They go with the inviter's account, so that the song's next creator sees none of the addresses.
  inviter_id uuid not null references users on delete cascade,
  -- Null for a link that the creator shared.
  email text,
  -- Null until the job that mails the invitation has made its token.
  token_hash text unique,
  status invitation_status not null default 'pending',
  -- By the clock, to be compared with a removal that was committed while this one waited its turn.
  created_at timestamptz not null default clock_timestamp(),
  expires_at timestamptz not null
);

create index on invitations (song_id);
create index on invitations (inviter_id);
create index on invitations (expires_at);

alter table invitations enable row level security;
grant select, insert, update (status) on invitations to stepjam_user;

create policy creators on invitations
using (inviter_id = current_user_id() and is_song_creator(song_id));
