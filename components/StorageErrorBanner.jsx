import HardDrive from "lucide-react-native/icons/hard-drive";
import { Banner } from "./Banner";
import { useApp, useServices } from "./useServices";

/** Draws nothing unless a background write has failed. */
export function StorageErrorBanner({ style }) {
  const { dismissStorageError } = useServices();
  const hasStorageError = useApp((app) => app.hasStorageError);
  if (!hasStorageError) return null;

  return (
    <Banner
      icon={HardDrive}
      title="Could not save on this phone"
      detail="Free up space. The remote still works."
      onDismiss={dismissStorageError}
      style={style}
    />
  );
}
