-- Lets a request queue a job in its own transaction, without any access to the queue's tables.
create function enqueue_job(name text, payload json) returns void
language plpgsql security definer set search_path = '' as $$
begin
  perform graphile_worker.add_job(name, payload);
end
$$;

revoke execute on function enqueue_job from public;
grant execute on function enqueue_job to stepjam_user;
