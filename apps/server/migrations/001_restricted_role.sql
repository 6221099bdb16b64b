-- A table's owner bypasses row-level security, so requests switch to this role instead.
-- Roles belong to the whole cluster, where another database may be running these very lines.
do $$
begin
  if not exists (select from pg_roles where rolname = 'stepjam_user') then
    create role stepjam_user nologin;
  end if;
exception when duplicate_object or unique_violation then
  null;
end
$$;

-- Trying the switch is the one test of membership that holds in every version of PostgreSQL.
do $$
begin
  set local role stepjam_user;
  reset role;
exception when insufficient_privilege then
  begin
    grant stepjam_user to current_user;
  exception when unique_violation then
    null;
  end;
end
$$;

-- The person that the transaction acts for, or null for someone who is signed out.
create function current_user_id() returns uuid
language sql stable parallel safe
return nullif(current_setting('stepjam.user_id', true), '')::uuid;

-- Puts the rest of the transaction under the row-level policies.
create function act_as(user_id uuid) returns void
language plpgsql as $$
begin
  perform set_config('role', 'stepjam_user', true),
          set_config('stepjam.user_id', coalesce(user_id::text, ''), true);
end
$$;
