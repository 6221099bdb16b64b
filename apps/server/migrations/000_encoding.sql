-- Titles are counted in characters, and search normalises them.
do $$
begin
  if getdatabaseencoding() <> 'UTF8' then
    raise 'The database must be in UTF-8. Create it with: createdb --encoding=UTF8 --template=template0';
  end if;
end
$$;
