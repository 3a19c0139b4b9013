/** (1, "night") gives "1 night" and (2, "night") gives "2 nights". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count} ${count === 1 ? singular : plural}`;
}
