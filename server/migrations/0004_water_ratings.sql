-- A water's rating counts its visible reviews, also through hiding and cascading deletes.

create function count_ratings() returns trigger language plpgsql as $$
declare
  counts_now integer := (new.status is not distinct from 'visible')::integer;
  counted integer := (old.status is not distinct from 'visible')::integer;
begin
  update waters
  set rating_count = rating_count + counts_now - counted,
      rating_sum = rating_sum + counts_now * coalesce(new.stars, 0) - counted * coalesce(old.stars, 0)
  where id = coalesce(new.water_id, old.water_id);
  return null;
end $$;
create trigger count_ratings after insert or delete or update of stars, status on reviews
  for each row execute function count_ratings();
