export function countChanges(edits: readonly { changes: readonly unknown[] }[]): number {
  return edits.reduce((count, { changes }) => count + changes.length, 0);
}
