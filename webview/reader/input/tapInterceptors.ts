/** Returns true to consume the tap. The coordinates of `event` are those of its own document. */
export type TapInterceptor = (event: PointerEvent) => boolean;

const interceptors: TapInterceptor[] = [];

/** `interceptor` receives each tap outside a link before it turns the page or toggles the bars. */
export function addTapInterceptor(interceptor: TapInterceptor): void {
  interceptors.push(interceptor);
}

export function interceptTap(event: PointerEvent): boolean {
  return interceptors.some((interceptor) => interceptor(event));
}
