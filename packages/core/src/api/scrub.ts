const ADDRESS = /[^\s<>()"]+@[\w-]+\.[\w.-]+/g;

/** Bearer and link tokens, their hashes, and invitation codes. */
const TOKEN = /[\w-]{43,}|\b[0-9A-Z]{16}\b/g;

/** Makes an error's text fit to report, from the app or the server. */
export function scrub(text: string | undefined): string | undefined {
  return text?.replace(ADDRESS, '[address]').replace(TOKEN, '[token]');
}
