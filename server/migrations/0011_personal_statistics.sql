-- angler_counts holds what personal statistics would count in all of an angler's published catches.

create table angler_counts (
  owner_id uuid not null,
  species text,
  hour smallint,
  month smallint,
  bait text,
  method text,
  water_id uuid,
  count integer not null,
  weighed integer not null,
  weight_kg numeric not null,
  constraint angler_counts_group unique nulls not distinct (owner_id, species, hour, month, bait, method, water_id)
);
create index angler_counts_emptied on angler_counts (owner_id) where count = 0;

create function change_angler_counts(items catches[], change integer) returns void language plpgsql as $$
begin
  insert into angler_counts as stored
  select owner_id, species, local_hour, local_month, bait, method, water_id,
    change * count(*), change * count(weight_kg), change * coalesce(sum(weight_kg::numeric), 0)
  from unnest(items) where status = 'published'
  group by owner_id, grouping sets ((species, local_hour), local_month, bait, method, water_id)
  having num_nonnulls(species, local_month, bait, method, water_id) > 0
  on conflict on constraint angler_counts_group do update set count = stored.count + excluded.count,
    weighed = stored.weighed + excluded.weighed, weight_kg = stored.weight_kg + excluded.weight_kg;
  if change < 0 then
    delete from angler_counts where count = 0;
  end if;
end $$;

create function count_for_angler() returns trigger language plpgsql as $$
begin
  case tg_op
    when 'INSERT' then perform change_angler_counts(array(select changed::catches from changed), 1);
    when 'DELETE' then perform change_angler_counts(array(select changed::catches from changed), -1);
    else perform change_angler_counts(array[new], 1), change_angler_counts(array[old], -1);
  end case;
  return null;
end $$;
create trigger count_new_for_angler after insert on catches referencing new table as changed
  for each statement execute function count_for_angler();
create trigger count_deleted_for_angler after delete on catches referencing old table as changed
  for each statement execute function count_for_angler();
create trigger count_edited_for_angler
  after update of water_id, species, bait, method, caught_at, weight_kg, status on catches
  for each row execute function count_for_angler();

select count(change_angler_counts(items, 1)::text) from (select array_agg(catches) as items from catches group by owner_id) logs;

create index catches_longest on catches (owner_id, species, length_cm desc, caught_at, id) where length_cm is not null;
create index catches_heaviest on catches (owner_id, species, weight_kg desc, caught_at, id) where weight_kg is not null;
