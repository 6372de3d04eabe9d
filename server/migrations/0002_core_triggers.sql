-- Counters are kept by triggers, so that they also follow cascading deletes.

create function count_catches() returns trigger language plpgsql as $$
declare
  change integer := (new.status is not distinct from 'published')::integer
                  - (old.status is not distinct from 'published')::integer;
begin
  if change <> 0 then
    update users set catch_count = catch_count + change where id = coalesce(new.owner_id, old.owner_id);
  end if;
  return null;
end $$;
create trigger count_catches after insert or delete or update of status on catches
  for each row execute function count_catches();

create function publish_event(name text, payload json) returns void language sql as $$
  select pg_notify('petri', json_build_object('name', name, 'payload', payload)::text)
$$;

create function announce_jobs() returns trigger language plpgsql as $$
begin
  perform publish_event('jobs.queued', 'null');
  return null;
end $$;
create trigger announce_jobs after insert on jobs for each statement execute function announce_jobs();

create function queue_file_removal() returns trigger language plpgsql as $$
begin
  insert into jobs (name, payload) values ('media.remove_files', json_build_object('key', old.key));
  return null;
end $$;
create trigger queue_file_removal after delete on media for each row execute function queue_file_removal();

-- Open sockets learn from this that a session ended, or that a ban or club changed.
create function announce_access_change() returns trigger language plpgsql as $$
begin
  perform publish_event('accounts.access_changed', json_build_object('userId', to_jsonb(old) ->> tg_argv[0]));
  return null;
end $$;
create trigger announce_access_change after delete on sessions
  for each row execute function announce_access_change('user_id');
create trigger announce_access_change after update of banned_until, club_id on users
  for each row execute function announce_access_change('id');

-- Written on every request that changes something, and worthless after a crash.
alter table rate_counters set unlogged;
