import {
  addWidgets,
  getDrawnThemes,
  nativeWidgetModule,
  runWidgetTask,
} from "../widgets/androidPlatform";
import { createWidget } from "../../lib/adapters/widget";
import { createSnapshot, NOW_MS } from "../widgets/snapshots";
import { listTexts } from "../widgets/widgetTree";

const mockNativeModule = { scheduleWidgetRedraw: jest.fn() };
jest.mock("expo", () => ({ requireNativeModule: () => mockNativeModule }));

const WIDGET_SIZE = { width: 350, height: 156 };

async function publish(snapshot) {
  createWidget().publish(snapshot, { isForeground: false });
  await jest.runAllTimersAsync();
}

beforeEach(() => {
  jest.useFakeTimers({ now: NOW_MS });
  jest.resetAllMocks();
  jest.spyOn(console, "warn").mockImplementation(() => {});
  addWidgets([WIDGET_SIZE]);
});

test("draws a published snapshot on every widget", async () => {
  addWidgets([WIDGET_SIZE, WIDGET_SIZE]);

  await publish(createSnapshot("connected"));

  const widgetIds = nativeWidgetModule.drawWidgetById.mock.calls.map(([, , widgetId]) => widgetId);
  expect(widgetIds).toEqual([1, 2]);
});

test("schedules a redraw 3 minutes after a status that expires", async () => {
  await publish(createSnapshot("connected"));

  expect(mockNativeModule.scheduleWidgetRedraw).toHaveBeenCalledWith(NOW_MS + 3 * 60_000);
});

test.each(["disconnected", "asleep", "uncertain", "noCamera"])(
  "schedules no redraw for %s, which does not expire",
  async (state) => {
    await publish(createSnapshot(state));

    expect(mockNativeModule.scheduleWidgetRedraw).not.toHaveBeenCalled();
  },
);

test("logs a drawing error instead of rejecting", async () => {
  const error = new Error("width must be > 0");
  nativeWidgetModule.drawWidgetById.mockImplementation(() => {
    throw error;
  });

  await publish(createSnapshot("connected"));

  expect(console.warn).toHaveBeenCalledWith("Widget update to connected failed:", error);
});

test.each(["WIDGET_ADDED", "WIDGET_UPDATE", "WIDGET_RESIZED"])(
  "draws the live snapshot on %s",
  async (widgetAction) => {
    createWidget().onDrawRequest(async () => createSnapshot("disconnected"));

    await runWidgetTask(widgetAction);

    expect(listTexts(getDrawnThemes().dark)).toContain("Not connected");
  },
);

test("schedules the expiry of a snapshot that Android requested", async () => {
  createWidget().onDrawRequest(async () => createSnapshot("connected"));

  await runWidgetTask("WIDGET_UPDATE");

  expect(mockNativeModule.scheduleWidgetRedraw).toHaveBeenCalledTimes(1);
});

test("reads no snapshot for a deleted widget", async () => {
  const getSnapshot = jest.fn();
  createWidget().onDrawRequest(getSnapshot);

  await runWidgetTask("WIDGET_DELETED");

  expect(getSnapshot).not.toHaveBeenCalled();
});

test("finishes the drawing task when the snapshot cannot be read", async () => {
  createWidget().onDrawRequest(() => Promise.reject(new Error("database is locked")));

  await expect(runWidgetTask("WIDGET_UPDATE")).resolves.toBeUndefined();
});
