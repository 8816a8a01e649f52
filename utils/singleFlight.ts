/** Returns a function that shares one execution of `task` between concurrent calls with the same `key`. */
export function createSingleFlight<Result>() {
  const pendingResults = new Map<string, Promise<Result>>();
  return function runSingleFlight(key: string, task: () => Promise<Result>): Promise<Result> {
    let result = pendingResults.get(key);
    if (!result) {
      result = task().finally(() => pendingResults.delete(key));
      pendingResults.set(key, result);
    }
    return result;
  };
}
