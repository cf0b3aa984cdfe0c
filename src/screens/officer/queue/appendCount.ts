/** `count` is undefined while it loads. */
export function appendCount(label: string, count: number | undefined): string {
  return count === undefined ? label : `${label} (${count})`;
}
