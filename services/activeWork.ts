let activeWorkCount = 0;

/** Wraps work that must not be interrupted in the background, such as a system picker or an import. */
export async function trackActiveWork<Result>(work: Promise<Result>): Promise<Result> {
  activeWorkCount++;
  try {
    return await work;
  } finally {
    activeWorkCount--;
  }
}

export function hasActiveWork(): boolean {
  return activeWorkCount > 0;
}
