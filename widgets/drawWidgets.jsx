import {
  getWidgetInfo,
  registerWidgetTaskHandler,
  requestWidgetUpdateById,
} from "react-native-android-widget";
import { darkPalette, lightPalette } from "../assets/themes/palettes";
import { CameraWidget } from "./CameraWidget";
import { applyExpiry } from "./snapshotExpiry";

// Also in app.config.js and CameraWidget.kt.
const WIDGET_NAME = "CameraWidget";

// The launcher selects one of the two bitmaps, so the widget follows the system theme.
function renderThemes(snapshot, { width, height }) {
  const props = { snapshot: applyExpiry(snapshot, Date.now()), width, height };
  return {
    light: <CameraWidget {...props} themePalette={lightPalette} />,
    dark: <CameraWidget {...props} themePalette={darkPalette} />,
  };
}

// requestWidgetUpdate would do this in one call, but it leaves a drawing error unhandled.
export async function drawAllWidgets(snapshot) {
  const widgetInfos = await getWidgetInfo(WIDGET_NAME);
  await Promise.all(
    widgetInfos.map(({ widgetId }) =>
      requestWidgetUpdateById({
        widgetName: WIDGET_NAME,
        widgetId,
        renderWidget: (widgetInfo) => renderThemes(snapshot, widgetInfo),
      }),
    ),
  );
}

/** Calls `handler({ widgetId, drawSnapshot })` when a widget is added, resized or due a redraw. */
export function registerDrawHandler(handler) {
  registerWidgetTaskHandler(async ({ widgetAction, widgetInfo, renderWidget }) => {
    if (widgetAction !== "WIDGET_DELETED") {
      await handler({
        widgetId: widgetInfo.widgetId,
        drawSnapshot: (snapshot) => renderWidget(renderThemes(snapshot, widgetInfo)),
      });
    }
  });
}
