import { defineTask } from "expo-task-manager";
import { createQuickActions } from "../../lib/adapters/quickActions";

const mockNativeModule = { registerQuickActionTask: jest.fn(), finishQuickAction: jest.fn() };
jest.mock("expo", () => ({ requireNativeModule: () => mockNativeModule }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));

function executeTask(requestId, action = "toggle") {
  const [, task] = defineTask.mock.lastCall;
  return task({ data: { requestId, action, requestedAt: 1_000 }, error: null });
}

beforeEach(() => {
  jest.useFakeTimers();
  jest.resetAllMocks();
});

test("defines the task before native code may execute it", () => {
  let definedTaskName;
  mockNativeModule.registerQuickActionTask.mockImplementation(() => {
    definedTaskName = defineTask.mock.lastCall[0];
  });

  createQuickActions().subscribe(jest.fn());

  expect(mockNativeModule.registerQuickActionTask).toHaveBeenCalledWith(definedTaskName);
});

test("passes the action and the time of the tap to the handler", async () => {
  const handler = jest.fn().mockResolvedValue(true);
  createQuickActions().subscribe(handler);

  await executeTask("first", "hilight");

  expect(handler.mock.calls).toEqual([[{ action: "hilight", requestedAt: 1_000 }]]);
});

test.each([true, false])("finishes the request with the handler's result %s", async (result) => {
  createQuickActions().subscribe(async () => result);

  await executeTask("first");

  expect(mockNativeModule.finishQuickAction).toHaveBeenCalledWith("first", result);
});

test("handles and finishes a second request while the first still runs", async () => {
  const handler = jest
    .fn()
    .mockReturnValueOnce(new Promise(() => {}))
    .mockResolvedValue(false);
  createQuickActions().subscribe(handler);

  executeTask("first");
  await executeTask("second");

  expect(mockNativeModule.finishQuickAction.mock.calls).toEqual([["second", false]]);
});

test("logs a failed registration instead of rejecting", async () => {
  const error = new Error("TaskManagerNotFound");
  const warn = jest.spyOn(console, "warn").mockImplementation(() => {});
  mockNativeModule.registerQuickActionTask.mockRejectedValue(error);

  createQuickActions().subscribe(jest.fn());
  await jest.runAllTimersAsync();

  expect(warn).toHaveBeenCalledWith("Registration of task quickAction failed:", error);
});
