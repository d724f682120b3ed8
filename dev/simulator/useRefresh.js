import { useEffect, useReducer } from "react";

const REFRESH_INTERVAL_MS = 250;

/** The fakes are mutable objects, so their views poll. Returns a function that renders now. */
export function useRefresh() {
  const [, refresh] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    const intervalId = setInterval(refresh, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, []);

  return refresh;
}
