import { samplerSchema, type AppliedChange, type Fields, type Sampler } from '@stepjam/core/song';

import {
  describeSetting,
  distinct,
  nameTracks,
  sole,
  type Description,
  type Wording,
} from './wording.ts';

const MIXER_FIELDS = ['volume', 'pan', 'delaySend', 'reverbSend', 'muted', 'solo'];
const SWITCHES = ['muted', 'solo', 'mono'] as const;

type Words = Omit<Description, 'place'>;

export function describeSamplers(wording: Wording, changes: AppliedChange[]): Description {
  const { t, samplers } = wording;
  const op = changes.find((change) => change.op !== 'update')?.op ?? 'update';
  const samplerIds = changes.filter((change) => change.op === op).map(({ entityId }) => entityId);
  const track = nameTracks(wording, samplerIds);
  const samplerId = sole(samplerIds);

  if (op !== 'update') {
    const kind = sole(samplerIds.map((id) => samplers.get(id)?.kind));
    return {
      phrase: t(op === 'create' ? 'did.addTrack' : 'did.deleteTrack', { track }),
      facts: kind ? [t(`music:kinds.${kind}`)] : [],
      place: { tab: 'patterns', samplerId },
    };
  }

  const names = distinct(changes.flatMap(({ fields }) => Object.keys(fields)));
  const isMixing = names.every((name) => MIXER_FIELDS.includes(name));
  const update = sole(changes);
  const words =
    describeSwitch(wording, changes, track) ?? (update && describeUpdate(wording, update, track));

  return {
    phrase: words?.phrase ?? t('did.shapeTrack', { track }),
    facts: [t(isMixing ? 'facts.mixer' : 'facts.sound'), ...(words?.facts ?? [])],
    place: { tab: isMixing ? 'mixer' : 'patterns', samplerId },
  };
}

function describeSwitch(
  { t }: Wording,
  updates: AppliedChange[],
  track: string,
): Words | undefined {
  for (const name of SWITCHES) {
    const isOn = sole(updates.map(({ fields }) => fields[name]));
    if (isOn !== undefined)
      return { phrase: t(`did.${name}.${isOn ? 'on' : 'off'}`, { track }), facts: [] };
  }
  return undefined;
}

function describeUpdate(wording: Wording, update: AppliedChange, track: string): Words | undefined {
  const { t, samplers, trackName, scaleName } = wording;

  const setting = describeSetting(wording, update);
  if (setting) {
    const { field, value, was } = setting;
    return { phrase: t('did.setTrack', { track, field, value }), facts: was };
  }

  const samplerWith = (fields: Fields): Sampler | undefined =>
    samplerSchema.safeParse({ ...samplers.get(update.entityId), ...fields }).data;
  const [before, after] = [samplerWith(update.previous), samplerWith(update.fields)];
  if (!before || !after) return undefined;

  if (before.sampleId !== after.sampleId) {
    return {
      phrase: t('did.swapSound', { previous: trackName(before), track: trackName(after) }),
      facts: [],
    };
  }

  if (scaleName(before) === scaleName(after)) return undefined;
  return {
    phrase: t('did.setScale', { track, scale: scaleName(after) }),
    facts: [t('facts.was', { value: scaleName(before) })],
  };
}
