const UNSAFE_CHARACTERS = /[\\/:*?"<>|^[\]\s]+/g;
const OUTER_DOTS_AND_SPACES = /^[. ]+|[. ]+$/g;

/** A song's title as a name that phones, computers and `file:` addresses accept. */
export function fileNameOf(title: string): string {
  const name = title.replace(UNSAFE_CHARACTERS, ' ').replace(OUTER_DOTS_AND_SPACES, '');
  return `${name || 'Stepjam'}.ogg`;
}
