import {
  type Change,
  clamp,
  RANGES,
  type Sampler,
  type SamplerFields,
  updateSampler,
} from '@stepjam/core/song';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { OpenSong } from '../../../sync/types.ts';
import { Segmented } from '../../../ui/Segmented.tsx';
import { linearStops } from '../../../ui/slider/sliderStops.ts';
import { trackColor } from '../../../ui/theme.ts';
import { ControlGroup } from '../controls/ControlGroup.tsx';
import type { ControlName } from '../controls/controls.ts';
import { FieldRow } from '../controls/FieldRow.tsx';
import { EnvelopeGraph } from './EnvelopeGraph.tsx';

const ENVELOPE_FIELDS = ['attack', 'decay', 'sustain', 'release'] as const;
const FILTER_FIELDS = ['lpCutoff', 'lpRes', 'hpCutoff', 'hpRes'] as const;
const TRIM_FIELDS = ['trimStart', 'trimEnd'] as const;
const CHOKE_GROUPS = linearStops(RANGES.chokeGroup);

interface Props {
  openSong: OpenSong;
  sampler: Sampler;
  onEdited: () => void;
}

/** Everything that shapes a sampler's sound. */
export function SamplerControls({ openSong, sampler, onEdited }: Props): ReactNode {
  const { t } = useTranslation('sound');
  const row = { openSong, onEdited, color: trackColor(sampler) };

  // One field holds the tuning, and two sliders share it.
  const semitones = Math.round(sampler.tune);
  const fine = sampler.tune - semitones;

  function tuneTo(tune: number): Change {
    return updateSampler(sampler.id, { tune: clamp(tune, RANGES.tune) });
  }

  function update(fields: Partial<SamplerFields>): void {
    openSong.edit([updateSampler(sampler.id, fields)]);
  }

  function renderField(name: ControlName & keyof SamplerFields): ReactNode {
    const toChange = (value: number): Change => updateSampler(sampler.id, { [name]: value });
    return <FieldRow key={name} name={name} value={sampler[name]} toChange={toChange} {...row} />;
  }

  return (
    <>
      <ControlGroup title={t('sections.envelope')}>
        <EnvelopeGraph openSong={openSong} sampler={sampler} />
        {ENVELOPE_FIELDS.map(renderField)}
      </ControlGroup>

      {sampler.kind === 'instrument' && (
        <ControlGroup title={t('voices.title')} hint={t('voices.hint')}>
          <Segmented
            role="radio"
            label={t('voices.title')}
            options={[
              { value: 'poly', label: t('voices.poly') },
              { value: 'mono', label: t('voices.mono') },
            ]}
            value={sampler.mono ? 'mono' : 'poly'}
            onChange={(voices) => update({ mono: voices === 'mono' })}
          />
          {sampler.mono && renderField('glide')}
        </ControlGroup>
      )}

      <ControlGroup title={t('sections.filters')}>{FILTER_FIELDS.map(renderField)}</ControlGroup>

      <ControlGroup title={t('sections.sample')}>
        {TRIM_FIELDS.map(renderField)}
        <FieldRow
          name="tune"
          value={semitones}
          toChange={(value) => tuneTo(value + fine)}
          {...row}
        />
        <FieldRow
          name="fineTune"
          value={fine}
          toChange={(value) => tuneTo(semitones + value)}
          {...row}
        />
      </ControlGroup>

      <ControlGroup title={t('choke.title')} hint={t('choke.hint')}>
        <Segmented
          role="radio"
          label={t('choke.title')}
          options={CHOKE_GROUPS.map((value) => ({
            value,
            label: value === 0 ? t('choke.none') : String(value),
          }))}
          value={sampler.chokeGroup}
          onChange={(chokeGroup) => update({ chokeGroup })}
        />
      </ControlGroup>
    </>
  );
}
