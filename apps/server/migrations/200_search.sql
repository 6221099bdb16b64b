create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Text as search compares it: without case, accents, or the mark that some keyboards add to an emoji.
create function search_form(words text) returns text
language sql immutable strict parallel safe
return lower(unaccent('unaccent', replace(normalize(words, nfkd), u&'\fe0f', '')));

-- Every run of one or two characters. An index of these finds what has no trigram, such as an emoji.
create function short_pieces(form text) returns text[]
language sql immutable strict parallel safe
return array(
  select substr(form, start, size)
  from generate_series(1, length(form)) as start, generate_series(1, 2) as size
);

-- Whether a search form holds a word. The planner keeps only the branch that the word takes, so a
-- column needs an index for each. `strpos` spares a scan from cutting up the rows that it rejects.
create function holds_word(form text, word text) returns boolean
language sql immutable parallel safe
return case
  when word ~ '[[:alnum:]]{3}' then form like '%' || regexp_replace(word, '[%_\\]', '\\\&', 'g') || '%'
  else strpos(form, word) <> 0 and short_pieces(form) @> array[left(word, 2)]
end;
