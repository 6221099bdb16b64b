create type link_purpose as enum ('sign_in', 'delete_account');

-- Links whose use proves that someone reads an address's mail. Using one deletes it.
create table mailed_links (
  token_hash text primary key,
  purpose link_purpose not null,
  -- Not a user's id, because the account may not exist until the link is used.
  email text not null,
  language text not null,
  -- Of the code that can be typed in place of a sign-in link.
  code_hash text,
  expires_at timestamptz not null
);

create index on mailed_links (email);
