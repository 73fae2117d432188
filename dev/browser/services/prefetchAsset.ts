/**
 * Downloads `url` now and resolves to an object URL, which still loads after the browser goes
 * offline. Resolves to `url` itself if the download is interrupted.
 */
export async function prefetchAsset(url: string): Promise<string> {
  try {
    const response = await fetch(url, {priority: 'low'});
    return URL.createObjectURL(await response.blob());
  } catch {
    return url;
  }
}
