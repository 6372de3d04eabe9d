drop index catches_owner_id_created_at_id_index;
drop index catches_created_at_id_owner_id_index;
drop index catches_public_by_species;

alter table catches
  add column local_hour smallint not null
    generated always as (date_part('hour', caught_at at time zone 'Europe/Berlin')) stored,
  add column local_month smallint not null
    generated always as (date_part('year', caught_at at time zone 'Europe/Berlin') * 12
      + date_part('month', caught_at at time zone 'Europe/Berlin') - 1) stored;

-- The feed finds its page in these two indexes alone.
create index catches_offered_by_owner on catches (owner_id, created_at, id)
  where status = 'published' and visibility <> 'private';
create index catches_offered_by_time on catches (created_at, id, owner_id)
  where status = 'published' and visibility <> 'private';

-- Angler search reads its order from these.
drop index users_home_lat_home_lng_index;
create index users_by_home on users (home_lat, home_lng, catch_count, id);
create index users_by_catch_count on users (catch_count, id, folded_name);

-- Water search runs in the server's memory.
drop index waters_folded_trigrams;

create table water_species (
  water_id uuid not null,
  species text not null,
  count integer not null,
  constraint water_species_water_id_species_pk primary key (water_id, species)
);
create table species_stamps (
  species text primary key not null,
  stamp uuid default gen_random_uuid() not null
);

create function change_water_species(item catches, change integer) returns void language plpgsql as $$
declare
  counted integer;
begin
  if item.water_id is null or item.status <> 'published' or item.visibility <> 'public' then
    return;
  end if;
  insert into water_species as stored values (item.water_id, item.species, change)
  on conflict (water_id, species) do update set count = stored.count + change
  returning count into counted;
  if counted = 0 then
    delete from water_species where water_id = item.water_id and species = item.species;
  end if;
  if counted in (0, change) then
    insert into species_stamps values (item.species) on conflict (species) do update set stamp = excluded.stamp;
    delete from species_stamps
    where species = item.species and not exists (select from water_species where species = item.species);
  end if;
end $$;

create function count_water_species() returns trigger language plpgsql as $$
begin
  if (old.water_id, old.species, old.status, old.visibility)
    is distinct from (new.water_id, new.species, new.status, new.visibility) then
    perform change_water_species(old, -1), change_water_species(new, 1);
  end if;
  return null;
end $$;
create trigger count_water_species after insert or delete or update of water_id, species, status, visibility on catches
  for each row execute function count_water_species();

insert into water_species
select water_id, species, count(*) from catches
where water_id is not null and status = 'published' and visibility = 'public' group by 1, 2;
create index water_species_species_water_id_index on water_species (species, water_id);
insert into species_stamps select distinct species from water_species;
