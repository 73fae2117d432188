/** Time that the fakes spent on work that a phone does not do. */
let excludedMs = 0;

export async function excludeFromTiming<Result>(
  task: () => Promise<Result>,
): Promise<Result> {
  const startTime = performance.now();
  try {
    return await task();
  } finally {
    excludedMs += performance.now() - startTime;
  }
}

/** Returns a function that reports the milliseconds since this call, less any excluded time. */
export function startTimer(): () => number {
  const startTime = performance.now() - excludedMs;
  return () => performance.now() - excludedMs - startTime;
}

/** Resolves as soon as a DOM mutation makes `text` visible in the app. */
export function waitForText(text: string): Promise<void> {
  return new Promise(resolve => {
    const observer = new MutationObserver(() => {
      if (document.getElementById('app')?.innerText.includes(text)) {
        observer.disconnect();
        resolve();
      }
    });
    observer.observe(document.body, {
      subtree: true,
      childList: true,
      characterData: true,
      attributes: true,
    });
  });
}

/** Measures from the next click or input event until `text` is visible. */
export function timeNextInteraction(text: string): Promise<number> {
  const listeners = new AbortController();
  return new Promise(resolve => {
    function handleEvent(): void {
      listeners.abort();
      const getElapsedMs = startTimer();
      resolve(waitForText(text).then(getElapsedMs));
    }
    for (const eventType of ['click', 'input']) {
      window.addEventListener(eventType, handleEvent, {
        capture: true,
        signal: listeners.signal,
      });
    }
  });
}
