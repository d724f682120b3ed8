import { useNow } from "../useNow";
import { useRemote } from "../useServices";

/** Whole seconds since the recording began. Only components that show time may call this. */
export function useElapsedSec() {
  const startedAt = useRemote(({ recording }) => recording.startedAt);
  const now = useNow(startedAt ?? 0);
  return startedAt === null ? 0 : Math.max(0, Math.floor((now - startedAt) / 1000));
}
