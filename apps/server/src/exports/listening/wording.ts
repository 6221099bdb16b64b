import type { Language } from '@stepjam/core/api/auth';

const MAX_NAMED_MAKERS = 8;

const ENGLISH = {
  by: (names: string): string => `By ${names}`,
  others: (count: number): string => `${count} others`,
  madeWith: 'Made with Stepjam',
  play: 'Play',
  pause: 'Pause',
  position: 'Position',
  download: 'Download',
  openInApp: 'Open in the app',
  cannotPlay: 'This browser could not play the song. Try again, or download it.',
  sounds: 'Sounds from',
  goneTitle: 'Nothing to hear',
  gone: 'This song is no longer published, or the link is incomplete.',
};

export const WORDING: Record<Language, typeof ENGLISH> = {
  en: ENGLISH,
  it: {
    by: (names) => `Di ${names}`,
    others: (count) => `altri ${count}`,
    madeWith: 'Creato con Stepjam',
    play: 'Riproduci',
    pause: 'Pausa',
    position: 'Posizione',
    download: 'Scarica',
    openInApp: 'Apri nell’app',
    cannotPlay: 'Questo browser non è riuscito a riprodurre il brano. Riprova, oppure scaricalo.',
    sounds: 'Suoni tratti da',
    goneTitle: 'Niente da ascoltare',
    gone: 'Questo brano non è più pubblicato, oppure il link è incompleto.',
  },
};

export function byline(names: string[], language: Language): string {
  const words = WORDING[language];
  if (names.length === 0) return words.madeWith;

  const first = names.slice(0, MAX_NAMED_MAKERS - 1);
  const listed =
    names.length > MAX_NAMED_MAKERS ? [...first, words.others(names.length - first.length)] : names;
  return words.by(new Intl.ListFormat(language).format(listed));
}
