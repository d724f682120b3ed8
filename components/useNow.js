import { useEffect, useState } from "react";
import { useIsScreenVisible } from "./useIsScreenVisible";

const TICK_MS = 1000;

/** Returns the time, updated at each whole second from `anchorTime` while the screen is visible. */
export function useNow(anchorTime = 0) {
  const isVisible = useIsScreenVisible();
  const [now, setNow] = useState(Date.now);

  useEffect(() => {
    if (!isVisible) return;
    let timeoutId = null;
    function updateNow() {
      const time = Date.now();
      const secondCount = Math.floor((time - anchorTime) / TICK_MS);
      setNow(time);
      timeoutId = setTimeout(updateNow, anchorTime + (secondCount + 1) * TICK_MS - time);
    }
    updateNow();
    return () => clearTimeout(timeoutId);
  }, [anchorTime, isVisible]);

  return now;
}
