import type { SitePage } from './SitePage';

/** Starts a generated stream in the last match of `selector`, or in the video inside its shadow root. */
export function startPlayback(site: SitePage, selector: string): Promise<void> {
  return site.evaluate(playerSelector => {
    const player = [...document.querySelectorAll(playerSelector)].at(-1)!;
    const video = player.shadowRoot?.querySelector('video') ?? (player as HTMLVideoElement);
    const canvas = document.createElement('canvas');
    setInterval(() => canvas.getContext('2d')!.fillRect(0, 0, 1, 1), 50);
    video.muted = true;
    video.srcObject = canvas.captureStream();
    // The promise rejects when the page script pauses the video, which is the subject of the tests.
    video.play().catch(() => {});
    if (video.paused) {
      throw new Error(`The browser refused to play ${playerSelector}`);
    }
  }, selector);
}

export function isPaused(site: SitePage, selector: string): Promise<boolean> {
  return site.evaluate(playerSelector => {
    const player = [...document.querySelectorAll(playerSelector)].at(-1)!;
    return (player.shadowRoot?.querySelector('video') ?? (player as HTMLVideoElement)).paused;
  }, selector);
}
