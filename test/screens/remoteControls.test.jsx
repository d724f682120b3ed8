import { fireEvent, userEvent } from "@testing-library/react-native";
import { fireGestureHandler, getByGestureTestId } from "react-native-gesture-handler/jest-utils";
import { getAnimatedStyle } from "react-native-reanimated";
import { createCameraOptions, STATUS_IDS } from "../support/actions";
import {
  isScreenSolidRed,
  press,
  renderApp,
  renderRecordingApp,
  screen,
  simulate,
  waitMs,
} from "../support/renderApp";
import { CONNECT_MS, REPLY_MS, WAKE_MS } from "../support/testApp";

describe("the mode strip", () => {
  test.each([
    [-80, "Photo"],
    [80, "Time Lapse"],
  ])("goes from Video by a swipe of %d dp to %s", async (translationX, expectedMode) => {
    await renderApp();

    await simulate(
      () => fireGestureHandler(getByGestureTestId("mode-swipe"), [{ translationX }]),
      REPLY_MS,
    );

    expect(screen.getByRole("radio", { name: expectedMode })).toBeChecked();
  });

  test("keeps the old mode until the camera confirms", async () => {
    await renderApp(createCameraOptions({ faults: { commandDelayMs: 2000 } }));

    await press("Photo", { role: "radio" });

    expect(screen.getByRole("radio", { name: "Video" })).toBeChecked();
  });

  test("explains a tap while the camera is asleep", async () => {
    await renderApp();
    await press("Sleep");

    await press("Photo", { role: "radio" });

    expect(screen.getByText("Wake the camera first")).toBeOnTheScreen();
  });

  test("follows a volume key while Remote shows", async () => {
    const { phone } = await renderApp();

    await simulate(() => phone.volumeKeys.emit("up"), REPLY_MS);

    expect(screen.getByRole("radio", { name: "Photo" })).toBeChecked();
  });
});

test("volume and motion listeners are released while another screen covers Remote", async () => {
  const { phone } = await renderApp({ settings: { doubleTap: true } });

  await press("Settings");

  expect(phone.volumeKeys.getListenerCount()).toBe(0);
  expect(phone.accelerometer.getListenerCount()).toBe(0);
});

test("a confirmed photo flashes, with no red and no timer", async () => {
  await renderApp();
  await press("Photo", { role: "radio" });

  await press("Take photo", { durationMs: 200 });
  await waitMs(80);

  expect(getAnimatedStyle(screen.getByTestId("photo-flash")).opacity).toBeGreaterThan(0);
  expect(isScreenSolidRed()).toBe(false);
  expect(screen.queryByRole("timer")).toBeNull();
});

test("Cancel discards a start that is still waking the camera", async () => {
  const { fakeCamera } = await renderApp();
  await press("Sleep");
  await press("Start recording");

  await press("Cancel", { durationMs: WAKE_MS });

  expect(fakeCamera.getRequests("start")).toEqual([]);
});

describe("the uncertain screen", () => {
  async function renderUncertainApp(options) {
    const app = await renderRecordingApp(options);
    await simulate(app.fakeCamera.dropLink);
    return app;
  }

  test("counts down to the next try", async () => {
    await renderUncertainApp();

    await waitMs(1000);

    expect(screen.getByText("Next try in 1s")).toBeOnTheScreen();
  });

  test("does not say reconnecting with auto-reconnect off", async () => {
    await renderUncertainApp({ settings: { autoReconnect: false } });

    expect(screen.getByText("Camera may still be recording")).toBeOnTheScreen();
  });

  test.each(["Reconnect", "Reconnect to camera"])("reconnects on %s", async (name) => {
    await renderUncertainApp({ settings: { autoReconnect: false } });

    await press(name, { durationMs: CONNECT_MS });

    expect(isScreenSolidRed()).toBe(true);
  });

  test.each([
    ["Record", "start", 2],
    ["Stop", "stop", 1],
  ])(
    "offers %s when the camera does not report Encoding",
    async (name, requestName, expectedCount) => {
      const { fakeCamera } = await renderUncertainApp(
        createCameraOptions({ faults: { omittedStatusIds: [STATUS_IDS.encoding] } }),
      );
      await waitMs(2000 + CONNECT_MS);

      await press(name);

      expect(fakeCamera.getRequests(requestName)).toHaveLength(expectedCount);
    },
  );
});

describe("the touch lock", () => {
  async function renderLockedApp() {
    const app = await renderRecordingApp();
    await press("Lock screen");
    return app;
  }

  function holdUnlockButton(duration) {
    const user = userEvent.setup({ advanceTimers: (durationMs) => waitMs(durationMs) });
    return user.longPress(screen.getByRole("button", { name: "Hold to unlock" }), { duration });
  }

  test("leaves only the unlock button enabled", async () => {
    await renderLockedApp();

    const labels = screen
      .getAllByRole("button", { disabled: false })
      .map(({ props }) => props.accessibilityLabel);

    expect(labels).toEqual(["Hold to unlock"]);
  });

  test("keeps the timer running", async () => {
    await renderLockedApp();

    await waitMs(5000);

    expect(screen.getByRole("timer")).toHaveTextContent("00:05");
  });

  test("stays after a hold of under a second", async () => {
    await renderLockedApp();

    await holdUnlockButton(900);

    expect(screen.getByRole("button", { name: "Stop recording" })).toBeDisabled();
  });

  test("ends after a one-second hold", async () => {
    await renderLockedApp();

    await holdUnlockButton(1000);

    expect(screen.getByRole("button", { name: "Stop recording" })).toBeEnabled();
  });

  test("ends on a screen reader's activate action", async () => {
    await renderLockedApp();

    fireEvent(screen.getByRole("button", { name: "Hold to unlock" }), "accessibilityAction", {
      nativeEvent: { actionName: "activate" },
    });

    expect(screen.getByRole("button", { name: "Stop recording" })).toBeEnabled();
  });

  test("ends with the recording", async () => {
    const { fakeCamera } = await renderLockedApp();

    await simulate(fakeCamera.pressShutterButton);

    expect(screen.getByRole("button", { name: "Start recording" })).toBeEnabled();
  });
});
