import { AppRegistry, NativeModules, Platform } from "react-native";

/**
 * Replaces only the native half of react-native-android-widget. The library selects that half when
 * it is loaded, so a test file must import this module first.
 */
export const nativeWidgetModule = { getWidgetInfo: jest.fn(), drawWidgetById: jest.fn() };

Platform.OS = "android";
NativeModules.AndroidWidget = nativeWidgetModule;
jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});

export function addWidgets(sizes) {
  nativeWidgetModule.getWidgetInfo.mockResolvedValue(
    sizes.map((size, index) => ({ widgetName: "CameraWidget", widgetId: index + 1, ...size })),
  );
}

export function getDrawnThemes() {
  return nativeWidgetModule.drawWidgetById.mock.lastCall[0];
}

export function runWidgetTask(widgetAction) {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return getTask()({
    widgetAction,
    widgetName: "CameraWidget",
    widgetId: 7,
    width: 350,
    height: 156,
  });
}
