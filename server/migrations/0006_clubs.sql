create function count_club_members() returns trigger language plpgsql as $$
declare
  left_club uuid := case when tg_op <> 'INSERT' then old.club_id end;
  joined_club uuid := case when tg_op <> 'DELETE' then new.club_id end;
begin
  if left_club is distinct from joined_club then
    -- In one order, so that two anglers who swap clubs do not deadlock.
    perform from clubs where id in (left_club, joined_club) order by id for no key update;
    update clubs set member_count = member_count + case when id = joined_club then 1 else -1 end
      where id in (left_club, joined_club);
  end if;
  return null;
end $$;
create trigger count_club_members after insert or delete or update of club_id on users
  for each row execute function count_club_members();
