import { scheduleWidgetRedraw } from "../../modules/rollcue-background";
import { drawAllWidgets, registerDrawHandler } from "../../widgets/drawWidgets";
import { isSameStatus } from "../../widgets/snapshotExpiry";
import { warnOnFailure } from "./warnOnFailure";

// Android promises an inexact alarm only within an hour, so this one is set before the expiry to
// absorb a short delay. An early alarm does no harm: it draws the live snapshot.
const ALARM_LEAD_MS = 2 * 60_000;

// A killed app gets no callback, so an alarm redraws the widget. A status that does not expire
// sets none; otherwise each alarm would start the app only to set the next.
async function scheduleExpiry(snapshot) {
  if (!isSameStatus(snapshot, snapshot.expired)) {
    await scheduleWidgetRedraw(snapshot.expiresAt - ALARM_LEAD_MS);
  }
}

export function createAndroidWidget() {
  function publish(snapshot) {
    warnOnFailure(`Widget update to ${snapshot.state}`, () =>
      Promise.all([drawAllWidgets(snapshot), scheduleExpiry(snapshot)]),
    );
  }

  function onDrawRequest(getSnapshot) {
    registerDrawHandler(({ widgetId, drawSnapshot }) =>
      warnOnFailure(`Drawing of widget ${widgetId}`, async () => {
        const snapshot = await getSnapshot();
        drawSnapshot(snapshot);
        await scheduleExpiry(snapshot);
      }),
    );
  }

  return { publish, onDrawRequest };
}
