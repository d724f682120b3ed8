import { Card } from "../Card";
import { Row } from "../Row";
import { Section } from "../Section";
import { Spinner } from "../Spinner";
import { DeviceRow } from "./DeviceRow";
import { ScanCountdown } from "./ScanCountdown";

export function NearbyCameras({ devices, scanEndsAt, onSelect }) {
  const isScanning = scanEndsAt !== null;

  return (
    <Section title="Nearby" accessory={isScanning && <ScanCountdown scanEndsAt={scanEndsAt} />}>
      <Card>
        {devices.map((device) => (
          <DeviceRow key={device.deviceId} device={device} onPress={() => onSelect(device)} />
        ))}
        {devices.length === 0 && isScanning && (
          <Row title="Looking for cameras" caption="Keep the camera close to this phone.">
            <Spinner tone="secondaryText" />
          </Row>
        )}
        {devices.length === 0 && !isScanning && (
          <Row
            title="No cameras found"
            caption="Check that the camera is on and in pairing mode, close the Quik app, then rescan."
          />
        )}
      </Card>
    </Section>
  );
}
