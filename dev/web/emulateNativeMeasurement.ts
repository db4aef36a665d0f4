type OnMeasured = (x: number, y: number, width: number, height: number) => void;

/**
 * The drag list relies on two things that hold on a phone but not in react-native-web:
 * measureLayout ignores scrolling, and a view is measured again when it moves. Without them, a row
 * in a scrolled list, or below a header that has grown, is dropped at the wrong index.
 */
export function emulateNativeMeasurement(): void {
  const measurements = new Map<HTMLElement, () => void>();

  function measureLayout(this: HTMLElement, ancestor: HTMLElement, onMeasured: OnMeasured): void {
    const reportLayout = (): void =>
      onMeasured(
        this.offsetLeft,
        getPageTop(this) - getPageTop(ancestor),
        this.offsetWidth,
        this.offsetHeight
      );
    measurements.set(this, reportLayout);
    setTimeout(reportLayout);
  }

  // The setter discards the implementation that react-native-web assigns to each element.
  Object.defineProperty(HTMLElement.prototype, 'measureLayout', {
    get: () => measureLayout,
    set: () => {},
  });
  addEventListener(
    'pointerdown',
    () =>
      measurements.forEach((reportLayout, element) =>
        element.isConnected ? reportLayout() : measurements.delete(element)
      ),
    { capture: true }
  );
}

function getPageTop(element: Element | null): number {
  return element instanceof HTMLElement ? element.offsetTop + getPageTop(element.offsetParent) : 0;
}
