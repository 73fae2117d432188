export type ReportProgress = (message: string) => void;

export function formatCount(count: number): string {
  return count.toLocaleString('en-GB');
}
