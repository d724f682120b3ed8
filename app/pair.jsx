import { useEffect, useState } from "react";
import { useStore } from "zustand";
import { ConnectStep } from "../components/pairing/ConnectStep";
import { NameStep } from "../components/pairing/NameStep";
import { SelectStep } from "../components/pairing/SelectStep";
import { useServices } from "../components/useServices";

export default function PairScreen() {
  const { bluetooth, pairing } = useServices();
  const { step, errorCode, candidate } = useStore(pairing.store);
  const [device, setDevice] = useState(null);

  useEffect(() => {
    bluetooth.requestAccess();
    return pairing.reset;
  }, [bluetooth, pairing]);

  function pairDevice(selectedDevice) {
    setDevice(selectedDevice);
    pairing.pairDevice(selectedDevice);
  }

  if (step === "connecting" && device)
    return <ConnectStep device={device} onCancel={pairing.reset} />;
  if (step === "naming" && device) return <NameStep candidate={candidate} />;
  return <SelectStep pairingErrorCode={errorCode} onSelect={pairDevice} />;
}
