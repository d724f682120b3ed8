import Lock from "lucide-react-native/icons/lock";
import Moon from "lucide-react-native/icons/moon";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import Sun from "lucide-react-native/icons/sun";
import {
  isBluetoothUsable,
  isRecordingConfirmed,
  isRecordingUncertain,
} from "../../lib/camera/selectors";
import { IconButton } from "../IconButton";
import { useApp, useRemote, useSession } from "../useServices";

function selectAction({ recording, connection, isWaking, isTouchLocked }) {
  if (isTouchLocked || isRecordingUncertain(recording)) return null;
  if (isRecordingConfirmed(recording)) return "lock";
  if (connection === "asleep" || isWaking) return "wake";
  return connection === "connected" ? "sleep" : "connect";
}

/** The header's first slot: sleep, wake or connect, and the touch lock while recording. */
export function HeaderAction() {
  const session = useSession();
  const action = useRemote(selectAction);
  const isBusy = useRemote((remote) => remote.connection === "connecting" || remote.isSleepPending);
  const hasBluetooth = useApp(isBluetoothUsable);
  if (!action) return null;

  const props = {
    lock: { label: "Lock screen", icon: Lock, onPress: () => session.setTouchLock(true) },
    sleep: { label: "Sleep", icon: Moon, onPress: () => session.sleep() },
    wake: { label: "Wake", icon: Sun, onPress: () => session.connect() },
    connect: { label: "Connect", icon: RefreshCw, onPress: () => session.connect() },
  };
  return <IconButton disabled={isBusy || !hasBluetooth} {...props[action]} />;
}
