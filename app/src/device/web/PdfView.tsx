import { useEffect, useEffectEvent, useRef } from 'react';
import type { ReactElement } from 'react';
import type { PdfViewProps } from '../device';

async function showPages(pdf: Uint8Array, view: HTMLElement, signal: AbortSignal): Promise<void> {
  const { drawPages } = await import('./pdf-pages');
  // The former pages stay until there is something to replace them, so the view does not blink.
  const former = [...view.children];
  for await (const { image } of drawPages(pdf)) {
    if (signal.aborted) return;
    for (const page of former.splice(0)) page.remove();
    image.style.cssText = 'display: block; width: 100%; margin-bottom: 8px';
    view.append(image);
  }
}

export function PdfView({ file, label, onError }: PdfViewProps): ReactElement {
  const view = useRef<HTMLDivElement>(null);
  const fail = useEffectEvent(onError);

  useEffect(() => {
    const showing = new AbortController();
    if (view.current) showPages(file.bytes, view.current, showing.signal).catch(() => fail());
    return () => showing.abort();
  }, [file.bytes]);

  return (
    <div
      ref={view}
      role="img"
      aria-label={label}
      tabIndex={0}
      className="pdf-view"
      style={{ position: 'absolute', inset: 0, overflowY: 'auto' }}
    />
  );
}
