export const largeBranches = `
-- A sender that brings this name to mind holds one of these among its \`cluesIn\`: the name's beginning, whole or
-- masked, or a child's given name. A name with other characters than these has the clue that every sender holds.
create function sender_clues(name text, of_child boolean) returns text[] language plpgsql immutable strict parallel safe cost 1000 as $$
declare
  small constant text := lower(name collate "C");
  clues text[];
begin
  if name in ('', '—') then return '{}'; end if;
  if small !~ '^([가-힣]{2}|[a-z])[가-힣a-z .''-]*$' then return '{""}'; end if;
  clues := array[substring(small from '^[가-힣]{2,3}|^[a-z]{1,3}'), left(small, 1) || '*'];
  if not of_child then return clues; end if;
  return array_remove(clues || array[
    left(substring(small from '([가-힣a-z]+)[ .''-]*$'), 3),
    '~' || right(substring(replace(small, ' ', '') from '^[가-힣]{3,}'), 2),
    right(substring(translate(small, ' .''-', '') from '^[가-힣]{4,}$'), 2)], null);
end $$;

create index on children using gin (sender_clues(name, true)) with (gin_pending_list_limit = 64);
create index on parents using gin (sender_clues(name, false)) with (gin_pending_list_limit = 64);
create index on families using gin (sender_clues(contact_name, false)) with (gin_pending_list_limit = 64) where contact_name is not null;

-- Equal for two senders that differ only in their months, weekdays and punctuation. Empty for one with unusual characters.
create function sender_core(sender text) returns text language sql immutable parallel safe
return case when normalize(sender, nfkc) ~ '^[ -~가-힣○●]*$'
  then regexp_replace(lower(normalize(sender, nfkc) collate "C"), '[^가-힣a-z]|[월화수목금토일모부분]', '', 'g') else '' end;

create index on deposits (branch_id, sender_core(sender)) where decision = 'chosen' and sender <> '';

-- A deposit's family is also searched for by the desk's note of a contact who has joined since.
drop index families_person_pairs_idx;
create index on families using gin (person_pairs(contact_name, contact_phone)) with (gin_pending_list_limit = 64)
  where contact_name is not null;

-- Facts of the file, which never change.
alter table statements add first_day date, add last_day date, add deposits int not null default 0;
update statements s set (first_day, last_day, deposits) = (
  select min(day), max(day), count(*) from statement_rows join deposits d on d.id = deposit_id where statement_id = s.id);

-- Payments that stand account for all of it. Only the triggers below write it, and only the list of statements reads it.
alter table deposits add booked boolean not null default false;

create function mark_booked(ids uuid[]) returns void language plpgsql as $$
begin
  perform from deposits where id = any(ids) order by id for no key update;
  update deposits d set booked = not booked where id = any(ids) and booked <> (amount <= (
    select coalesce(sum(p.amount), 0) from deposit_payments link, lateral (
      select amount, status from payments where id = link.payment_id
      union all select amount, status from payments where part_of = link.payment_id offset 0) p
    where link.deposit_id = d.id and p.status = 'succeeded'));
end $$;
select mark_booked(array(select distinct deposit_id from deposit_payments));
create index on deposits (branch_id) where not booked and decision is distinct from 'aside';

create function follow_links() returns trigger language plpgsql as $$
begin
  -- Whoever is undoing one of these payments cannot see its link yet, so one of the two waits for the other.
  perform from payments where id = any(array(select payment_id from links)) or part_of = any(array(select payment_id from links)) for share;
  perform mark_booked(array(select deposit_id from links));
  return null;
end $$;
create trigger linked after insert on deposit_payments referencing new table links execute function follow_links();
create trigger unlinked after delete on deposit_payments referencing old table links execute function follow_links();

create function follow_payment() returns trigger language plpgsql as $$
begin
  perform mark_booked(array(select deposit_id from deposit_payments where payment_id = coalesce(new.part_of, new.id)));
  return null;
end $$;
create trigger transfer_changed after update of status, amount on payments
  for each row when (old.method = 'bank_transfer' and old.status <> 'pending') execute function follow_payment();

-- The child's grade less its school year, which is the same every year. Only the triggers below write it.
alter table enrollments add cohort int;
update enrollments set cohort = (select grade - school_year from children where id = child_id);

create function take_cohort() returns trigger language plpgsql as $$
begin
  select grade - school_year into new.cohort from children where id = new.child_id for share;
  return new;
end $$;
create trigger child_seated before insert or update of child_id on enrollments
  for each row execute function take_cohort();

create function pass_on_cohort() returns trigger language plpgsql as $$
begin
  update enrollments set cohort = new.grade - new.school_year where child_id = new.id;
  return null;
end $$;
create trigger cohort_changed after update of grade, school_year on children
  for each row when (old.grade - old.school_year <> new.grade - new.school_year) execute function pass_on_cohort();

-- The desk finds those who have outgrown a class, and the sessions left unmarked, without reading the others.
create index on enrollments (class_id, cohort) where status in ('pending', 'active');
create index on sessions (class_id, date) where status = 'scheduled';

-- Who belongs at a session is read from indexes alone, as years scatter a class's enrollments over the table.
drop index enrollments_class_id_coalesce_idx;
create index on enrollments (class_id, coalesce(last_day, 'infinity')) include (last_day, first_day, id, origin_id, child_id, status);
drop index leaves_enrollment_id_idx;
create index on leaves (enrollment_id) include (first_day, last_day, first_month, last_month);

alter table imports
  add families int generated always as (json_array_length(made->'families')) stored,
  add children int generated always as (json_array_length(made->'children')) stored,
  add enrollments int generated always as (json_array_length(made->'enrollments')) stored;
create index on imports (branch_id, committed_at, number) where children + enrollments > 0;
create index on listed_children (import_id);
`;
