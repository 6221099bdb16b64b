-- Writes the rows of a song that have changed, as `changedRows` lists them. It knows none of the
-- song's rules, and runs under its caller's policies.
create function store_content(song uuid, changed jsonb) returns void language plpgsql as $$
begin
  if changed ? 'settings' then
    update songs
    set (title, bpm, swing, master_volume, delay_steps, delay_feedback, reverb_size) = (
      select title, bpm, swing, master_volume, delay_steps, delay_feedback, reverb_size
      from jsonb_populate_record(null::songs, changed -> 'settings')
    )
    where id = song;
  end if;

  if changed ? 'patterns' then
    insert into patterns
    select * from jsonb_populate_recordset(null::patterns, changed -> 'patterns')
    on conflict (song_id, index) do update set length_measures = excluded.length_measures;
  end if;

  if changed ? 'old_samplers' then
    delete from samplers
    where song_id = song
      and id in (select jsonb_array_elements_text(changed -> 'old_samplers')::uuid);
  end if;

  if changed ? 'samplers' then
    insert into samplers
    select * from jsonb_populate_recordset(null::samplers, changed -> 'samplers')
    on conflict (song_id, id) do update set (
      song_id, id, kind, slot, sample_id, attack, decay, sustain, release,
      lp_cutoff, lp_res, hp_cutoff, hp_res, root_note, mode, trim_start, trim_end, tune,
      choke_group, mono, glide, volume, pan, delay_send, reverb_send, muted, solo
    ) = row(excluded.*);
  end if;

  if changed ? 'old_notes' then
    -- One look-up a note. As a join, it may be planned as a scan of the whole song for every tap.
    declare
      note notes;
    begin
      for note in select * from jsonb_populate_recordset(null::notes, changed -> 'old_notes') loop
        delete from notes
        where (song_id, sampler_id, pattern, step, pitch)
          = (song, note.sampler_id, note.pattern, note.step, note.pitch);
      end loop;
    end;
  end if;

  if changed ? 'notes' then
    insert into notes select * from jsonb_populate_recordset(null::notes, changed -> 'notes');
  end if;

  if changed ? 'old_slots' then
    delete from slots
    where song_id = song and id in (select jsonb_array_elements_text(changed -> 'old_slots')::uuid);
  end if;

  if changed ? 'slots' then
    insert into slots select * from jsonb_populate_recordset(null::slots, changed -> 'slots');
  end if;
end $$;
