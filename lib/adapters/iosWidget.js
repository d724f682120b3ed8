import { ExtensionStorage } from "@bacons/apple-targets";
import { getAppGroupId } from "../../modules/rollcue-background";
import { applyExpiry, isSameStatus } from "../../widgets/snapshotExpiry";
import { WIDGET_REFRESH_INTERVAL_MS } from "../camera/timing";
import { warnOnFailure } from "./warnOnFailure";

// Both are also in targets/widget.
const WIDGET_KIND = "CameraWidget";
const STORAGE_KEY = "widgetSnapshot";

// Longer than the time to the next publish, so that a live link never reads "Not connected".
const RELOAD_LEAD_MS = 2 * WIDGET_REFRESH_INTERVAL_MS;

export function createIosWidget() {
  let lastReloadedSnapshot = null;

  // WidgetKit also reloads by itself, for example after an intent, and then reads a snapshot that
  // expires later. The widget may therefore show either status of lastReloadedSnapshot.
  function isStatusDrawn(snapshot) {
    return (
      lastReloadedSnapshot !== null &&
      isSameStatus(lastReloadedSnapshot, snapshot) &&
      isSameStatus(applyExpiry(lastReloadedSnapshot, Date.now() + RELOAD_LEAD_MS), snapshot)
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
