import { TEXT_VARIANTS } from "../../assets/themes/typography";
import { formatElapsed } from "../../lib/text/time";
import { AppText } from "../AppText";
import { useElapsedSec } from "./useElapsedSec";

const HOUR_SEC = 3600;
const HOURS_FONT_SIZE = 56;

export function RecordingTimer({ textScale }) {
  const elapsedSec = useElapsedSec();
  const fontSize = elapsedSec < HOUR_SEC ? TEXT_VARIANTS.timer.fontSize : HOURS_FONT_SIZE;

  return (
    <AppText
      role="timer"
      variant="timer"
      numberOfLines={1}
      allowFontScaling={false}
      style={{ fontSize: fontSize * textScale, lineHeight: fontSize * textScale * 1.12 }}
    >
      {formatElapsed(elapsedSec)}
    </AppText>
  );
}
