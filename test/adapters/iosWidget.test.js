import { ExtensionStorage } from "@bacons/apple-targets";
import { createWidget } from "../../lib/adapters/widget";
import { WIDGET_REFRESH_INTERVAL_MS } from "../../lib/camera/timing";
import { createSnapshot, EXPIRY_MS, NOW_MS } from "../widgets/snapshots";

jest.mock("@bacons/apple-targets");
jest.mock("expo", () => ({ requireNativeModule: () => ({ getAppGroupId: () => "group.test" }) }));

const FOREGROUND = { isForeground: true };
const BACKGROUND = { isForeground: false };

function createPublishedWidget(state) {
  const widget = createWidget();
  widget.publish(createSnapshot(state), FOREGROUND);
  jest.clearAllMocks();
  return widget;
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.resetAllMocks();
});

test("stores the snapshot as JSON in the App Group", () => {
  const snapshot = createSnapshot("connected");

  createWidget().publish(snapshot, FOREGROUND);

  expect(ExtensionStorage).toHaveBeenCalledWith("group.test");
  expect(ExtensionStorage.prototype.set).toHaveBeenCalledWith(
    "widgetSnapshot",
    JSON.stringify(snapshot),
  );
});

test("reloads for every snapshot in the foreground", () => {
  const widget = createPublishedWidget("connected");

  widget.publish(createSnapshot("connected", { detail: "81% · as of 09:42" }), FOREGROUND);

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledWith("CameraWidget");
});

test("stores a battery change in the background without a reload", () => {
  const widget = createPublishedWidget("connected");

  widget.publish(createSnapshot("connected", { detail: "81% · as of 09:42" }), BACKGROUND);

  expect(ExtensionStorage.prototype.set).toHaveBeenCalledTimes(1);
  expect(ExtensionStorage.reloadWidget).not.toHaveBeenCalled();
});

test("reloads for a state change in the background", () => {
  const widget = createPublishedWidget("connected");

  widget.publish(createSnapshot("disconnected"), BACKGROUND);

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test("reloads for the first snapshot of a background launch", () => {
  createWidget().publish(createSnapshot("disconnected"), BACKGROUND);

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test("reloads in the background when the widget has expired but the link is still up", () => {
  const widget = createPublishedWidget("connected");
  jest.advanceTimersByTime(EXPIRY_MS);

  widget.publish(createSnapshot("connected"), BACKGROUND);

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test("reloads in the background before a live link's status expires", () => {
  const widget = createPublishedWidget("connected");
  jest.advanceTimersByTime(EXPIRY_MS - WIDGET_REFRESH_INTERVAL_MS);

  widget.publish(createSnapshot("connected"), BACKGROUND);

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test("reloads for a disconnect after the expiry, which a system reload may have postponed", () => {
  const widget = createPublishedWidget("connected");
  jest.advanceTimersByTime(EXPIRY_MS);

  widget.publish(createSnapshot("disconnected"), BACKGROUND);

  expect(ExtensionStorage.reloadWidget).toHaveBeenCalledTimes(1);
});

test("spends no reload on a long background recording", () => {
  const widget = createPublishedWidget("uncertain");
  jest.advanceTimersByTime(10 * EXPIRY_MS);

  widget.publish(createSnapshot("uncertain"), BACKGROUND);

  expect(ExtensionStorage.reloadWidget).not.toHaveBeenCalled();
});

test("logs a storage error instead of throwing", () => {
  const error = new Error("No App Group");
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  ExtensionStorage.prototype.set.mockImplementation(() => {
    throw error;
  });

  createWidget().publish(createSnapshot("asleep"), FOREGROUND);

  expect(warn).toHaveBeenCalledWith("Widget update to asleep failed:", error);
});
