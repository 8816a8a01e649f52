import type { TextPosition } from '@/books/text/types';

import type { LocationReport } from '../protocol';
import type { SectionNavigator, SectionSource, ViewLayout } from '../types';
import { Paginator } from './paginator';
import { Scroller } from './scroller';
import { ViewCache } from './viewCache';

/** Long enough for the visible page to paint, and shorter than the interval between two taps. */
const FONT_SIZE_PRELOAD_DELAY_MS = 80;

interface RenditionListeners {
  onLocationChange(report: LocationReport): void;
  onRetry(): void;
}

/** One open book. Its views and its position survive a switch between the paged and vertical layouts. */
export class Rendition {
  navigator: SectionNavigator;
  private readonly viewCache: ViewCache;
  private preloadsFontSizes = false;
  private preloadTimeout: number | undefined;

  constructor(
    private readonly source: SectionSource,
    layout: ViewLayout,
    position: TextPosition,
    private readonly listeners: RenditionListeners,
  ) {
    this.viewCache = new ViewCache(source, listeners.onRetry);
    this.navigator = this.createNavigator(layout, position);
  }

  get paginator(): Paginator | null {
    return this.navigator instanceof Paginator ? this.navigator : null;
  }

  get scroller(): Scroller | null {
    return this.navigator instanceof Scroller ? this.navigator : null;
  }

  isZoomable(): boolean {
    return this.source.getSectionShape(this.navigator.position.sectionIndex).type === 'fixed';
  }

  goToPosition({ sectionIndex, offset }: TextPosition, cause: LocationReport['cause']): Promise<void> {
    const validIndex = Math.min(sectionIndex, this.source.sectionCount - 1);
    return this.navigator.goToPosition({ sectionIndex: validIndex, offset }, cause);
  }

  applyLayout(layout: ViewLayout): Promise<void> {
    const previousNavigator = this.navigator;
    if (layout.settings.layout === previousNavigator.layout.settings.layout)
      return previousNavigator.applyLayout(layout);
    previousNavigator.disposeNavigator();
    this.navigator = this.createNavigator(layout, previousNavigator.position);
    return this.goToPosition(previousNavigator.position, 'layout');
  }

  setFontSizePreload(isEnabled: boolean): void {
    this.preloadsFontSizes = isEnabled;
    this.scheduleFontSizePreload();
    if (!isEnabled) this.viewCache.disposeSpareViews();
  }

  reloadFailedSections(): Promise<void> {
    this.viewCache.disposeFailedViews();
    return this.applyLayout(this.navigator.layout);
  }

  disposeRendition(): void {
    this.navigator.disposeNavigator();
    this.setFontSizePreload(false);
    this.viewCache.retainViews([]);
    this.source.disposeSource();
  }

  private createNavigator(layout: ViewLayout, position: TextPosition): SectionNavigator {
    const Navigator = layout.settings.layout === 'paged' ? Paginator : Scroller;
    return new Navigator(this.source, this.viewCache, layout, position, (report) => {
      this.listeners.onLocationChange(report);
      this.scheduleFontSizePreload();
    });
  }

  private scheduleFontSizePreload(): void {
    clearTimeout(this.preloadTimeout);
    if (!this.preloadsFontSizes || this.isZoomable()) return;
    this.preloadTimeout = window.setTimeout(() => {
      const { layout, position } = this.navigator;
      const layouts = [1, -1].map((step) => ({
        ...layout,
        settings: { ...layout.settings, fontSize: layout.settings.fontSize + step },
      }));
      this.viewCache.setSpareLayouts(position.sectionIndex, layouts);
    }, FONT_SIZE_PRELOAD_DELAY_MS);
  }
}
