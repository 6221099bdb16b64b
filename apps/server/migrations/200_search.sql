create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Text as search compares it: without case or accents.
create function search_form(words text) returns text
language sql immutable strict parallel safe
return lower(unaccent('unaccent', normalize(words, nfkd)));

-- The LIKE pattern that finds a word anywhere in a search form, taking % and _ literally.
create function search_pattern(word text) returns text
language sql immutable strict parallel safe
return '%' || regexp_replace(search_form(word), '[%_\\]', '\\\&', 'g') || '%';
