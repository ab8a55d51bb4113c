import type { MapEvent, MapScene } from '../messages';

declare global {
  interface Window {
    ReactNativeWebView: { postMessage(message: string): void };
  }
}

export function send(event: MapEvent): void {
  window.ReactNativeWebView.postMessage(JSON.stringify(event));
}

export function onScene(show: (scene: MapScene) => void): void {
  window.addEventListener(
    'message',
    ({ data }) => {
      // Browser extensions post objects of their own to every frame.
      if (typeof data === 'string') show(JSON.parse(data) as MapScene);
    },
    // iOS dispatches on the window, Android on the document without bubbling. Capturing hears both.
    { capture: true },
  );
}
