const ADDRESS = /[^\s<>()"]+@[\w-]+\.[\w.-]+/g;

/** Bearer and link tokens, their hashes, and invitation codes. */
const TOKEN = /[\w-]{43,}|\b[0-9A-Z]{16}\b/g;

/** The parts of a crash report that quote an error's text. */
interface ErrorTexts<Exception> {
  message?: string;
  exception?: { values?: Exception[] };
}

/** Makes those parts fit to send, from the app or the server. */
export function scrubErrorTexts<Exception extends { value?: string }>({
  message,
  exception,
}: ErrorTexts<Exception>): ErrorTexts<Exception> {
  const values = exception?.values?.map((thrown) => ({ ...thrown, value: scrub(thrown.value) }));
  return { message: scrub(message), exception: { values } };
}

function scrub(text: string | undefined): string | undefined {
  return text?.replace(ADDRESS, '[address]').replace(TOKEN, '[token]');
}
