import BatteryLow from "lucide-react-native/icons/battery-low";
import BatteryWarning from "lucide-react-native/icons/battery-warning";
import CardSim from "lucide-react-native/icons/card-sim";
import Clock from "lucide-react-native/icons/clock";
import ThermometerSnowflake from "lucide-react-native/icons/thermometer-snowflake";
import ThermometerSun from "lucide-react-native/icons/thermometer-sun";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import Unlink from "lucide-react-native/icons/unlink";
import { ALERT_MESSAGES, describeNotice } from "../lib/text/messages";
import { Banner } from "./Banner";
import { useRemote, useSession } from "./useServices";

const ALERT_ICONS = {
  linkLost: Unlink,
  cardMissing: CardSim,
  cardFull: CardSim,
  cardError: CardSim,
  cardSlow: CardSim,
  overheating: ThermometerSun,
  tooCold: ThermometerSnowflake,
  batteryLow: BatteryLow,
  batteryCritical: BatteryWarning,
  videoLow: Clock,
};

function selectMessage({ recording, alertIds, lastAlertAt, isTouchLocked }) {
  const { notice, phase } = recording;
  const [alertId] = alertIds;
  // During a recording a notice must not hide a later warning. After it, the notice matters most.
  const isNoticeSuperseded = phase === "recording" && alertId && lastAlertAt > notice?.at;
  return { notice: isNoticeSuperseded ? null : notice, alertId, isTouchLocked };
}

/** The recording's notice or the most urgent alert. Dismissing one reveals the next. */
export function AlertBanner({ style }) {
  const session = useSession();
  const { notice, alertId, isTouchLocked } = useRemote(selectMessage);
  if (!notice && !alertId) return null;

  const message = notice ? describeNotice(notice) : ALERT_MESSAGES[alertId];
  const icon = notice ? TriangleAlert : ALERT_ICONS[alertId];
  const dismiss = () => (notice ? session.dismissNotice() : session.dismissAlert(alertId));
  return (
    <Banner icon={icon} {...message} onDismiss={isTouchLocked ? null : dismiss} style={style} />
  );
}
