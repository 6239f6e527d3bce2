export const swapsAndExtras = `
-- An adjustment changes the tuition, in either direction. An extra, such as a uniform, is not tuition.
alter table adjustments drop constraint adjustments_kind_check,
  add check (kind in ('adjustment', 'extra', 'write_off', 'cancelled_lesson', 'leave', 'leaving'));
update adjustments set kind = 'extra' where kind = 'adjustment' and amount > 0;

alter table enrollments
  -- The seat is free for another child from the day of the move, though that is not a 1st.
  add hands_over boolean not null default false,
  -- The enrollment whose child changed places with this one's.
  add swapped_with uuid references enrollments on delete set null;
create index on enrollments (swapped_with) where swapped_with is not null;

create or replace function seats_taken(of_class uuid, since date default '-infinity') returns int language sql stable as $$
  select coalesce(max(held), 0)::int from (
    select sum(sum(step)) over (order by greatest(day, since)) as held
    from enrollments, lateral (
      select first_day, 1 union all
      select greatest(first_day, last_day + 1), -1
      where moved_to is not null and (hands_over or extract(day from last_day + 1) = 1)) steps (day, step)
    where class_id = of_class and status in ('pending', 'active') group by greatest(day, since)) days
$$;

-- A swap puts these off until both of its children have moved.
drop trigger within_capacity on enrollments;
drop trigger within_capacity_again on enrollments;
create constraint trigger within_capacity after insert on enrollments deferrable
  for each row when (new.status in ('pending', 'active'))
  execute function keep_to_capacity();
create constraint trigger within_capacity_again after update of status, moved_to on enrollments deferrable
  for each row when (new.status in ('pending', 'active')
    and (old.status in ('ended', 'cancelled') or old.moved_to is not null and new.moved_to is null))
  execute function keep_to_capacity();
`;
