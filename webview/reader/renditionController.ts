import pLimit from 'p-limit';

import { logError } from '@/utils/logging';

import { Rendition } from './layout/rendition';
import type { DisplaySettings, LocationReport, OpenBookParams, SourceParams } from './protocol';
import { getContentKey, type SourceLoader } from './sourceLoader';
import type { ReaderHost, ViewLayout } from './types';

type Command = (rendition: Rendition) => Promise<void> | undefined;

function createLayout(settings: DisplaySettings): ViewLayout {
  const { style } = document.documentElement;
  style.setProperty('--page-color', settings.colors.page);
  // The two appended hexadecimal digits are an alpha value.
  style.setProperty('--page-edge-color', `${settings.colors.text}26`);
  return { settings, size: { width: innerWidth, height: innerHeight } };
}

/** Owns the open book. Commands run serially, so that rapid page turns accumulate instead of racing. */
export class RenditionController {
  rendition: Rendition | null = null;
  private readonly enqueueTask = pLimit(1);
  private latestSettings: DisplaySettings | null = null;
  private sessionId: number | null = null;
  private contentKey = '';

  constructor(
    private readonly host: ReaderHost,
    private readonly sourceLoader: SourceLoader,
  ) {
    addEventListener('resize', () => this.startCommand((rendition) => this.updateLayout(rendition)));
  }

  isIdle(): boolean {
    return this.enqueueTask.activeCount === 0;
  }

  /** Has no effect when no book is open. */
  runCommand(command: Command): Promise<void> {
    return this.enqueueTask(() => (this.rendition ? command(this.rendition) : undefined));
  }

  /** Runs a command that has no caller to report a failure to. */
  startCommand(command: Command): void {
    this.runCommand(command).catch((error: unknown) => logError('Reader command', error));
  }

  prefetchBook(params: SourceParams): Promise<void> {
    return this.enqueueTask(() => {
      if (!this.isPreloaded(params)) this.sourceLoader.prefetchSource(params);
    });
  }

  openBook(params: OpenBookParams): Promise<void> {
    const { sessionId, position, settings } = params;
    this.latestSettings = settings;
    return this.enqueueTask(async () => {
      if (this.rendition && this.isPreloaded(params)) {
        await this.updateLayout(this.rendition);
      } else {
        // Disposing the old book any earlier would cost the layout and paint of an empty page.
        const source = await this.sourceLoader.loadSource(params).finally(() => this.disposeRendition());
        const layout = createLayout(settings);
        this.rendition = new Rendition(source, layout, position, {
          onLocationChange: (report) => this.reportLocation(report),
          onRetry: () => this.startCommand((rendition) => rendition.reloadFailedSections()),
        });
      }
      this.sessionId = sessionId;
      this.contentKey = getContentKey(params);
      await this.rendition.goToPosition(position, 'restore');
    });
  }

  closeBook(): Promise<void> {
    return this.enqueueTask(() => this.disposeRendition());
  }

  applySettings(settings: DisplaySettings): Promise<void> {
    this.latestSettings = settings;
    return this.runCommand((rendition) => this.updateLayout(rendition));
  }

  /** Applies the result of a zoom gesture without waiting for the app, which then sends the same value. */
  async applyZoom(zoom: number): Promise<void> {
    if (!this.latestSettings) return;
    void this.host.reportZoom(zoom);
    await this.applySettings({ ...this.latestSettings, zoom });
  }

  /** Applies only the latest settings and window size, which skips the intermediate values of a slider drag. */
  private async updateLayout(rendition: Rendition): Promise<void> {
    const currentLayout = rendition.navigator.layout;
    const layout = createLayout(this.latestSettings ?? currentLayout.settings);
    if (JSON.stringify(layout) !== JSON.stringify(currentLayout)) await rendition.applyLayout(layout);
  }

  private isPreloaded(params: SourceParams): boolean {
    return this.rendition !== null && this.sessionId === null && this.contentKey === getContentKey(params);
  }

  private reportLocation(report: LocationReport): void {
    if (this.sessionId !== null) void this.host.reportLocation({ sessionId: this.sessionId, report });
  }

  private disposeRendition(): void {
    this.sourceLoader.disposePrefetchedSource();
    this.rendition?.disposeRendition();
    this.rendition = null;
  }
}
