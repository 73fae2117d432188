import {useEffect, useEffectEvent} from 'react';

/** Calls `onResult` once for each `result` that another screen returns through this route's params. */
export function useRouteResult<Result>(
  result: Result | undefined,
  onResult: (result: Result) => void,
): void {
  const handleResult = useEffectEvent(onResult);
  useEffect(() => {
    if (result !== undefined) {
      handleResult(result);
    }
  }, [result]);
}
