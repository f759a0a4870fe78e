import { exportPreview } from './exportPreview';
import { serveDirectory } from './serveDirectory';

/**
 * Playwright's global set-up: unless PREVIEW_URL names a running server, serves a production build
 * and sets PREVIEW_URL, which the workers inherit. Returns the teardown function.
 */
export default async function setUpPreview(): Promise<(() => Promise<void>) | undefined> {
  if (process.env.PREVIEW_URL) return undefined;

  const server = await serveDirectory(await exportPreview());
  process.env.PREVIEW_URL = server.url;
  return server.close;
}
