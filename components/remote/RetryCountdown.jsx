import { formatCountdown } from "../../lib/text/time";
import { useNow } from "../useNow";

export function RetryCountdown({ nextRetryAt }) {
  return `Next try in ${formatCountdown(nextRetryAt, useNow(nextRetryAt))}`;
}
