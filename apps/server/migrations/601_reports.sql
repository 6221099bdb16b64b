create type report_reason as enum ('offensive', 'harassment', 'copyright', 'spam', 'other');

-- The reports that an operator has yet to answer.
create table reports (
  -- The id of a song, a publication, a sample or a user.
  target_id uuid not null,
  reporter_id uuid references users on delete set null,
  reason report_reason not null,
  comment text,
  created_at timestamptz not null default now(),
  unique (target_id, reporter_id)
);

create index on reports (reporter_id);

alter table reports enable row level security;
grant select, insert, update (reason, comment) on reports to stepjam_user;
create policy reporters on reports using (reporter_id = current_user_id());
