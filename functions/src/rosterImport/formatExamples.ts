const MAX_EXAMPLE_COUNT = 10;

/** Such as "Ana, Bo and 12 more", so that a warning stays short in a large import. */
export function formatExamples(names: string[]): string {
  const examples = names.slice(0, MAX_EXAMPLE_COUNT).join(', ');
  const omittedCount = names.length - MAX_EXAMPLE_COUNT;
  return omittedCount > 0
    ? `${examples} and ${omittedCount.toLocaleString('en-US')} more`
    : examples;
}
