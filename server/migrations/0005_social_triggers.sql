create function count_likes() returns trigger language plpgsql as $$
begin
  update catches set like_count = like_count + case tg_op when 'INSERT' then 1 else -1 end
    where id = coalesce(new.catch_id, old.catch_id);
  return null;
end $$;
create trigger count_likes after insert or delete on likes for each row execute function count_likes();

create function count_comments() returns trigger language plpgsql as $$
declare
  change integer := (new.status is not distinct from 'visible')::integer
                  - (old.status is not distinct from 'visible')::integer;
begin
  if change <> 0 then
    update catches set comment_count = comment_count + change where id = coalesce(new.catch_id, old.catch_id);
  end if;
  return null;
end $$;
create trigger count_comments after insert or delete or update of status on comments
  for each row execute function count_comments();
