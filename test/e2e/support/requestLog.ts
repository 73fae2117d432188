import type {Page} from '@playwright/test';

/** Returns a list that grows with the path and query of each call that the app makes to the server. */
export function recordServerCalls(page: Page) {
  const calls: string[] = [];
  page.on('request', request => {
    const call = /\/(vehicle|address|backup)\b.*/.exec(request.url())?.[0];
    if (call) {
      calls.push(call);
    }
  });
  return calls;
}

/** Holds the responses to matching requests until the returned function is called. */
export async function holdResponses(page: Page, urlPattern: RegExp) {
  let releaseResponses = () => {};
  const released = new Promise<void>(resolve => {
    releaseResponses = resolve;
  });
  await page.route(urlPattern, route => released.then(() => route.continue()));
  return releaseResponses;
}
