const DEFAULT_FONT_SIZE_PX = 16;

/** Reports the browser's font size setting, which text sized in pixels would otherwise ignore. */
export function subscribeToTextScale(listener: (scale: number) => void): () => void {
  const probe = document.createElement('div');
  probe.style.cssText = 'position:fixed;width:1rem;height:1px;visibility:hidden';
  document.body.append(probe);
  const observer = new ResizeObserver(() => listener(probe.offsetWidth / DEFAULT_FONT_SIZE_PX));
  observer.observe(probe);
  return () => {
    observer.disconnect();
    probe.remove();
  };
}
