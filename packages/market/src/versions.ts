/** Part by part, as numbers: 1.10 is above 1.9, and 1.2 equals 1.2.0. */
export function isVersionAbove(version: string, other: string): boolean {
  const [parts, otherParts] = [version.split('.'), other.split('.')];
  const differences = [0, 1, 2].map(
    (place) => Number(parts[place] ?? 0) - Number(otherParts[place] ?? 0),
  );
  return (differences.find((difference) => difference !== 0) ?? 0) > 0;
}
