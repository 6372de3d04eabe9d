-- catch_counts holds every published catch from counted_since() on. Triggers follow each change, a job
-- moves that time forward, and a read takes off the few catches that have aged out since the job last ran.

create index catches_by_age on catches (caught_at);

create function counted_since() returns timestamptz language sql stable as $$
  select coalesce((select value from server_values where name = 'statistics.counted_since'), '-infinity')::timestamptz
$$;

create function statistics_start(now timestamptz) returns timestamptz language sql immutable as $$
  select (now at time zone 'UTC' - interval '3 years') at time zone 'UTC'
$$;

-- The centre of a position's cell as "lat,lng". Each row of cells has its own width, so that all are about 500 m wide.
create function spot_cell(lat float8, lng float8) returns text language plpgsql immutable strict as $$
declare
  height constant float8 := 0.0045;
  middle constant float8 := (floor(lat / height) + 0.5) * height;
  width constant float8 := height / greatest(cosd(middle), 0.01);
begin
  return round(middle::numeric, 5) || ',' || round(((floor(lng / width) + 0.5) * width)::numeric, 5);
end $$;

-- The rows of catch_counts that one catch adds to.
create function counted_as(item catches) returns table (water text, species text, facet text, value text)
language sql stable as $$
  select selection.*, fact.*
  from (values (item.water_id::text, ''), (item.water_id::text, item.species), ('', item.species))
    as selection (water, species),
  lateral (values
    ('bait', coalesce(item.bait, '')),
    ('method', coalesce(item.method, '')),
    ('hour', date_part('hour', item.caught_at at time zone 'Europe/Berlin')::text),
    ('month', date_part('month', item.caught_at at time zone 'Europe/Berlin')::text),
    ('spot', case when item.spot_public then spot_cell(item.lat, item.lng) end),
    ('species', case when selection.species = '' then item.species end),
    ('water', case when selection.water = '' then item.water_id::text end)
  ) as fact (facet, value)
  where item.status = 'published' and selection.water is not null and fact.value is not null
$$;

create function change_catch_counts(added catches[], removed catches[]) returns void language plpgsql as $$
declare
  since timestamptz;
begin
  -- Keeps counted_since() still until this transaction ends.
  perform pg_advisory_xact_lock_shared(hashtext('catch_counts'));
  since := counted_since();
  insert into catch_counts as stored (water, species, facet, value, count)
  select water, species, facet, value, sum(change) from (
    select counted.*, 1 as change from unnest(added) item, counted_as(item) counted where item.caught_at >= since
    union all
    select counted.*, -1 from unnest(removed) item, counted_as(item) counted where item.caught_at >= since
  ) changes
  group by 1, 2, 3, 4 having sum(change) <> 0
  -- One order for all writers, so that they do not deadlock.
  order by 1, 2, 3, 4
  on conflict (water, species, facet, value) do update set count = stored.count + excluded.count;
  if cardinality(removed) > 0 then
    delete from catch_counts where count = 0;
  end if;
end $$;

create function roll_up_catches() returns trigger language plpgsql as $$
begin
  case tg_op
    when 'INSERT' then perform change_catch_counts(array(select changed::catches from changed), '{}');
    when 'DELETE' then perform change_catch_counts('{}', array(select changed::catches from changed));
    else perform change_catch_counts(array[new], array[old]);
  end case;
  return null;
end $$;
create trigger roll_up_new_catches after insert on catches referencing new table as changed
  for each statement execute function roll_up_catches();
create trigger roll_up_deleted_catches after delete on catches referencing old table as changed
  for each statement execute function roll_up_catches();
create trigger roll_up_edited_catch
  after update of water_id, species, bait, method, caught_at, lat, lng, spot_public, status on catches
  for each row execute function roll_up_catches();

create function age_out_catches(now timestamptz) returns void language plpgsql as $$
declare
  since timestamptz;
  start constant timestamptz := statistics_start(now);
begin
  perform pg_advisory_xact_lock(hashtext('catch_counts'));
  since := counted_since();
  if start <= since then
    return;
  end if;
  perform change_catch_counts('{}', array(select catches from catches where caught_at >= since and caught_at < start));
  insert into server_values (name, value) values ('statistics.counted_since', to_json(start) #>> '{}')
  on conflict (name) do update set value = excluded.value;
end $$;
