import HardDrive from "lucide-react-native/icons/hard-drive";
import { Banner } from "./Banner";
import { useApp, useServices } from "./useServices";

/** Draws nothing unless a background write has failed. */
export function StorageErrorBanner() {
  const { dismissStorageError } = useServices();
  const hasStorageError = useApp((app) => app.hasStorageError);
  if (!hasStorageError) return null;

  return (
    <Banner
      icon={HardDrive}
      title="Could not save on this phone"
      detail="The remote still works. Free up some space."
      onDismiss={dismissStorageError}
    />
  );
}
