import { AppRegistry, Platform } from "react-native";
import { createBackgroundService } from "../../lib/adapters/backgroundService";

const mockNativeModule = {
  updateService: jest.fn(),
  stopService: jest.fn(),
  waitForServiceStop: jest.fn(),
};
jest.mock("expo", () => ({ requireNativeModule: () => mockNativeModule }));

const CONTENT = {
  title: "Helmet",
  text: "Connected",
  actions: [{ action: "start", label: "Record" }],
};

function runHeadlessTask() {
  const [, getTask] = AppRegistry.registerHeadlessTask.mock.lastCall;
  return getTask()({});
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
  jest.replaceProperty(Platform, "OS", "android");
  jest.spyOn(AppRegistry, "registerHeadlessTask").mockImplementation(() => {});
  jest.spyOn(console, "warn").mockImplementation(() => {});
});

test("sends the notification content to the service", () => {
  createBackgroundService().update(CONTENT);

  expect(mockNativeModule.updateService).toHaveBeenCalledWith(CONTENT);
});

test("forwards a stop without a preceding update", () => {
  createBackgroundService().stop();

  expect(mockNativeModule.stopService).toHaveBeenCalledTimes(1);
});

test("logs a failed update instead of rejecting", async () => {
  const error = new Error("ReactContextLost");
  mockNativeModule.updateService.mockRejectedValue(error);

  createBackgroundService().update(CONTENT);
  await jest.runAllTimersAsync();

  expect(console.warn).toHaveBeenCalledWith('Service update to "Connected" failed:', error);
});

test("keeps the headless task pending until the service ends", async () => {
  mockNativeModule.waitForServiceStop.mockReturnValue(
    new Promise((resolve) => setTimeout(resolve, 60_000)),
  );
  const onFinished = jest.fn();
  createBackgroundService();

  runHeadlessTask().then(onFinished);

  await jest.advanceTimersByTimeAsync(59_999);
  expect(onFinished).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onFinished).toHaveBeenCalled();
});

test("resolves the headless task when the native call fails", async () => {
  mockNativeModule.waitForServiceStop.mockRejectedValue(new Error("ReactContextLost"));
  createBackgroundService();

  await expect(runHeadlessTask()).resolves.toBeUndefined();
});

test("does nothing on iOS", () => {
  jest.replaceProperty(Platform, "OS", "ios");
  const service = createBackgroundService();

  service.update(CONTENT);
  service.stop();

  expect(mockNativeModule.updateService).not.toHaveBeenCalled();
  expect(mockNativeModule.stopService).not.toHaveBeenCalled();
});
