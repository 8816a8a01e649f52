import type { SourceParams } from './protocol';
import type { SectionSource } from './types';

interface PrefetchedSource {
  contentKey: string;
  /** Resolves to null on failure, which `loadSource` then retries and reports. */
  promise: Promise<SectionSource | null>;
}

/** Equal for parameters that describe the same content, at any position. */
export function getContentKey({ bookId, file, reflow }: SourceParams): string {
  return JSON.stringify([bookId, file, reflow]);
}

/** Opens sources, and holds at most one that was opened ahead of its `loadSource` call. */
export class SourceLoader {
  private prefetchedSource: PrefetchedSource | null = null;

  constructor(private readonly openSource: (params: SourceParams) => Promise<SectionSource>) {}

  prefetchSource(params: SourceParams): void {
    this.disposePrefetchedSource();
    const promise = this.openSource(params).catch(() => null);
    this.prefetchedSource = { contentKey: getContentKey(params), promise };
  }

  /** The caller disposes the result. */
  async loadSource(params: SourceParams): Promise<SectionSource> {
    if (this.prefetchedSource?.contentKey !== getContentKey(params)) this.disposePrefetchedSource();
    const promise = this.prefetchedSource?.promise;
    this.prefetchedSource = null;
    const source = (await promise) ?? (await this.openSource(params));
    await source.prefetchSection?.(params.position.sectionIndex);
    return source;
  }

  disposePrefetchedSource(): void {
    void this.prefetchedSource?.promise.then((source) => source?.disposeSource());
    this.prefetchedSource = null;
  }
}
