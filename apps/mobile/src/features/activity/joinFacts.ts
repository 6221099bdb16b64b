/** "Was 120 BPM · 2 min ago" */
export function joinFacts(facts: readonly (string | false)[]): string {
  const line = facts.filter(Boolean).join(' · ');
  return line.charAt(0).toUpperCase() + line.slice(1);
}
