/** Records a failure of `operation` in the device log. Nothing leaves the device. */
export function logError(operation: string, error: unknown): void {
  console.warn(`${operation} failed`, error);
}
