import Camera from "lucide-react-native/icons/camera";
import { MAX_SIGNAL_LEVEL } from "../../lib/camera/discovery";
import { findModel } from "../../lib/protocol/models";
import { Row } from "../Row";
import { useIsNarrow } from "../useIsNarrow";
import { SignalBars } from "./SignalBars";

export const FALLBACK_DEVICE_NAME = "GoPro";

function describeDevice({ modelId, isPairing }) {
  if (modelId === null) return null;
  const model = findModel(modelId);
  if (!model) return "Unknown model";
  return `${model.name} · ${isPairing ? "Ready to pair" : "Not in pairing mode"}`;
}

export function DeviceRow({ device, onPress }) {
  const isNarrow = useIsNarrow();
  return (
    <Row
      icon={isNarrow ? null : Camera}
      title={device.name ?? FALLBACK_DEVICE_NAME}
      caption={describeDevice(device)}
      aria-valuetext={`Signal ${device.signalLevel} of ${MAX_SIGNAL_LEVEL}`}
      onPress={onPress}
    >
      <SignalBars level={device.signalLevel} />
    </Row>
  );
}
