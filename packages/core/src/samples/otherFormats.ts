const SIGNATURE_BYTES = 12;

const FILE_SIGNATURES = [
  { name: 'MP3', signature: /^(ID3|\xff[\xe2\xe3\xf2\xf3\xfa\xfb])/ },
  { name: 'AIFF', signature: /^FORM.{4}AIF[FC]/s },
  { name: 'FLAC', signature: /^fLaC/ },
  { name: 'OGG', signature: /^OggS/ },
  { name: 'M4A', signature: /^.{4}ftypM4A/s },
  { name: 'CAF', signature: /^caff/ },
];

const WAV_CODECS = [
  { name: 'ADPCM', tags: [0x0002, 0x0011] },
  { name: 'A-law', tags: [0x0006] },
  { name: 'µ-law', tags: [0x0007] },
  { name: 'GSM', tags: [0x0031] },
  { name: 'MP3', tags: [0x0055] },
  { name: 'Vorbis', tags: [0x674f, 0x6750, 0x6751, 0x676f, 0x6770, 0x6771] },
];

/** Names the audio files that people mistake for a WAV, or rename to look like one. */
export function fileTypeOf(file: Uint8Array): string | undefined {
  const start = String.fromCharCode(...file.subarray(0, SIGNATURE_BYTES));
  return FILE_SIGNATURES.find(({ signature }) => signature.test(start))?.name;
}

export function codecNameOf(formatTag: number): string {
  const codec = WAV_CODECS.find(({ tags }) => tags.includes(formatTag));
  return codec?.name ?? `0x${formatTag.toString(16).padStart(4, '0')}`;
}
