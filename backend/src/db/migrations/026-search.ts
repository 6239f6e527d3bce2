export const search = `
-- Each two neighbours among a text's digits, Latin letters and Hangul letters. Whatever a search finds has
-- all the pairs of what was typed, so these indexes pick out the few names that are worth matching.
create function letter_pairs(words text) returns text[] language plpgsql immutable strict parallel safe cost 1000 as $$
declare
  initials constant text[] := '{ㄱ,ㄲ,ㄴ,ㄷ,ㄸ,ㄹ,ㅁ,ㅂ,ㅃ,ㅅ,ㅆ,ㅇ,ㅈ,ㅉ,ㅊ,ㅋ,ㅌ,ㅍ,ㅎ}';
  vowels constant text[] := '{ㅏ,ㅐ,ㅑ,ㅒ,ㅓ,ㅔ,ㅕ,ㅖ,ㅗ,ㅗㅏ,ㅗㅐ,ㅗㅣ,ㅛ,ㅜ,ㅜㅓ,ㅜㅔ,ㅜㅣ,ㅠ,ㅡ,ㅡㅣ,ㅣ}';
  finals constant text[] := '{ㄱ,ㄲ,ㄱㅅ,ㄴ,ㄴㅈ,ㄴㅎ,ㄷ,ㄹ,ㄹㄱ,ㄹㅁ,ㄹㅂ,ㄹㅅ,ㄹㅌ,ㄹㅍ,ㄹㅎ,ㅁ,ㅂ,ㅂㅅ,ㅅ,ㅆ,ㅇ,ㅈ,ㅊ,ㅋ,ㅌ,ㅍ,ㅎ}';
  letter text;
  spelled text := '';
  pairs text[] := '{}';
begin
  foreach letter in array string_to_array(lower(normalize(words, nfkd) collate "C"), null) loop
    spelled := spelled || coalesce(
      initials[ascii(letter) - x'10ff'::int], vowels[ascii(letter) - x'1160'::int], finals[ascii(letter) - x'11a7'::int],
      case letter when normalize('ㅀ', nfkd) then 'ㄹㅎ' when normalize('ㅄ', nfkd) then 'ㅂㅅ' end,
      substring(letter from '[0-9a-z]'), '');
  end loop;
  for place in 1 .. length(spelled) - 1 loop
    pairs := pairs || substr(spelled, place, 2);
  end loop;
  return pairs;
end $$;

-- Those of a name, of its Hangul initials and of a number.
create function person_pairs(name text, phone text) returns text[] language sql immutable parallel safe
return letter_pairs(name || regexp_replace(normalize(name, nfd), '[^ᄀ-ᄒㄱ-ㅎ]', '', 'g') || coalesce(phone, ''));

create index on children using gin (person_pairs(name, null)) with (gin_pending_list_limit = 64);
create index on parents using gin (person_pairs(name, coalesce(phone, debt_phone))) with (gin_pending_list_limit = 64);
create index on families using gin (person_pairs(contact_name, contact_phone)) with (gin_pending_list_limit = 64)
  where first_guardian_id is null and contact_name is not null;

-- Lists by name read only their page.
create index on children ((lower(name) collate "C"), id);
create index on parents (name);
create index on families (contact_name, id) where first_guardian_id is null and contact_name is not null;
`;
