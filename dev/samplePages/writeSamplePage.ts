import { findPlatform } from '../../src/domain/social/siteUrls';
import type { Platform } from '../../src/types/filters';
import { renderFacebook } from './facebook';
import { renderInstagram } from './instagram';
import type { SampleSite } from './parts';
import { renderReddit } from './reddit';
import { SAMPLE_STYLES } from './styles';
import { renderTikTok } from './tiktok';
import { renderX } from './x';
import { renderYouTube } from './youtube';

const SAMPLE_SITES: Record<Platform, SampleSite> = {
  instagram: renderInstagram,
  youtube: renderYouTube,
  x: renderX,
  reddit: renderReddit,
  tiktok: renderTikTok,
  facebook: renderFacebook,
};

export const FAILURE_LINKS = { slowLoad: '#slow-load', loadError: '#fail-load', termination: '#end-process' };

const FOOTER = `<footer>Simulate <a href="${FAILURE_LINKS.slowLoad}">a slow load</a>
  <a href="${FAILURE_LINKS.loadError}">a failed load</a><a href="${FAILURE_LINKS.termination}">a crash</a></footer>`;

/** Runs the app's script in the frame's own realm, with `url` in place of the frame's location. */
export function runPageScript(frameWindow: Window, url: string, script: string): void {
  const { Function: FrameFunction } = frameWindow as typeof window;
  new FrameFunction('location', script)(new URL(url));
}

/** Like WebKit, this runs `pageScript` before the body exists. */
export function writeSamplePage(frameWindow: Window, url: string, pageScript: string): void {
  const frameDocument = frameWindow.document;
  const pageUrl = new URL(url);
  const platform = findPlatform(pageUrl.hostname);
  const body = platform ? SAMPLE_SITES[platform](pageUrl) : '<main><h2>No sample page</h2></main>';

  frameDocument.open();
  frameDocument.write(`<!doctype html><html lang="en"><head><style>${SAMPLE_STYLES}</style></head>`);
  document.fonts.forEach(fontFace => frameDocument.fonts.add(fontFace));
  runPageScript(frameWindow, url, pageScript);
  frameDocument.write(`<body>${body.replace('</main>', `</main>${FOOTER}`)}</body></html>`);
  frameDocument.close();
}
