import { ExtensionStorage } from "@bacons/apple-targets";
import { getAppGroupId } from "../../modules/rollcue-background";
import { applyExpiry, isSameStatus } from "../../widgets/snapshotExpiry";
import { warnOnFailure } from "./warnOnFailure";

// Both are also in targets/widget.
const WIDGET_KIND = "CameraWidget";
const STORAGE_KEY = "widgetSnapshot";

export function createIosWidget() {
  let lastReloadedSnapshot = null;

  function isStatusDrawn(snapshot) {
    return (
      lastReloadedSnapshot !== null &&
      isSameStatus(applyExpiry(lastReloadedSnapshot, Date.now()), snapshot)
    );
  }

  function publish(snapshot, { isForeground }) {
    warnOnFailure(`Widget update to ${snapshot.state}`, () => {
      new ExtensionStorage(getAppGroupId()).set(STORAGE_KEY, JSON.stringify(snapshot));
      // WidgetKit allows about 40 to 70 background reloads a day. Foreground reloads are free.
      if (isForeground || !isStatusDrawn(snapshot)) {
        ExtensionStorage.reloadWidget(WIDGET_KIND);
        lastReloadedSnapshot = snapshot;
      }
    });
  }

  // The extension draws the stored snapshot and never calls JavaScript.
  function onDrawRequest() {}

  return { publish, onDrawRequest };
}
