import { findCamera } from "../camera/selectors";
import { WIDGET_REFRESH_INTERVAL_MS } from "../camera/timing";
import { createWidgetSnapshot, getWidgetKey } from "./widgetSnapshot";

/** Keeps the widget in step with the stores. `waitForLaunch()` resolves once they are loaded. */
export function startWidgetPublisher({ stores, widget, waitForLaunch }) {
  const { appStore, remoteStore } = stores;
  let publishedKey = null;
  let publishedAt = 0;

  function getInputs() {
    const { cameras, isForeground } = appStore.getState();
    const remote = remoteStore.getState();
    return { camera: findCamera(cameras, remote.cameraId), remote, isForeground, now: Date.now() };
  }

  function publishIfChanged() {
    if (appStore.getState().launchState !== "ready") return;
    const inputs = getInputs();
    const key = getWidgetKey(inputs);
    // Keep-alive replies change the store often enough to drive the periodic refresh.
    const isDue =
      inputs.remote.connection === "connected" &&
      inputs.now - publishedAt >= WIDGET_REFRESH_INTERVAL_MS;
    if (key === publishedKey && !isDue) return;
    publishedKey = key;
    publishedAt = inputs.now;
    widget.publish(createWidgetSnapshot(inputs), { isForeground: inputs.isForeground });
  }

  widget.onDrawRequest(async () => {
    await waitForLaunch();
    return createWidgetSnapshot(getInputs());
  });
  appStore.subscribe(publishIfChanged);
  remoteStore.subscribe(publishIfChanged);
}
