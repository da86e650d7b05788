import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/module/web';
import iconFontUrl from '@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf?url';
import canvasKitUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm?url';

const MAX_PHONE_WIDTH = 500;

/** An iframe is a window of its own, so modals and `useWindowDimensions` see a phone's size. */
function mountPhoneFrame(): void {
  const url = new URL(location.href);
  url.searchParams.set('framed', 'true');
  const frame = document.createElement('iframe');
  frame.className = 'phone-frame';
  frame.title = 'Veilcut';
  frame.src = url.href;
  document.body.append(frame);
}

/**
 * Chromium sends a click to whatever is under a lifted finger, and a phone does not. After a long
 * press, that is the dialog which the press opened.
 */
function preventClickOnNewModal(event: TouchEvent): void {
  const { clientX, clientY } = event.changedTouches[0];
  const modal = document.elementFromPoint(clientX, clientY)?.closest('[aria-modal]');
  if (modal && !modal.contains(event.target as Node)) {
    event.preventDefault();
  }
}

async function startApp(): Promise<void> {
  addEventListener('touchend', preventClickOnNewModal, { capture: true });
  const iconFont = new FontFace('MaterialDesignIcons', `url(${iconFontUrl})`);
  document.fonts.add(iconFont);
  await Promise.all([LoadSkiaWeb({ locateFile: () => canvasKitUrl }), iconFont.load()]);
  // Skia binds to CanvasKit on import, so the app is imported only now.
  const { mountApp } = await import('./mountApp');
  await mountApp();
}

if (window.innerWidth > MAX_PHONE_WIDTH && window.parent === window) {
  mountPhoneFrame();
} else {
  await startApp();
}
