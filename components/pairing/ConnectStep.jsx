import { Button } from "../Button";
import { MessageView } from "../MessageView";
import { Screen } from "../Screen";
import { useAnnouncement } from "../useAnnouncement";
import { FALLBACK_DEVICE_NAME } from "./DeviceRow";
import { Radar } from "./Radar";

export function ConnectStep({ device, onCancel }) {
  // No-break spaces keep the name on one line.
  const name = (device.name ?? FALLBACK_DEVICE_NAME).replaceAll(" ", "\u00A0");
  const title = `Pairing with ${name}`;
  useAnnouncement(title);

  return (
    <Screen
      title="Pair camera"
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <MessageView
        illustration={<Radar isActive devices={[device]} />}
        title={title}
        detail="If your phone asks to pair, accept. This can take half a minute."
      />
    </Screen>
  );
}
