import { Platform } from "react-native";
import { createAndroidWidget } from "./androidWidget";
import { createIosWidget } from "./iosWidget";

/** Returns `{ publish(snapshot, { isForeground }), onDrawRequest(getSnapshot) }`. */
export function createWidget() {
  return Platform.OS === "android" ? createAndroidWidget() : createIosWidget();
}
