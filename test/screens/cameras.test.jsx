import { fireEvent } from "@testing-library/react-native";
import {
  pairCamera,
  press,
  renderApp,
  renderRecordingApp,
  screen,
  typeNickname,
} from "../support/renderApp";
import { CONNECT_MS } from "../support/testApp";

const TWO_CAMERAS = { cameras: [{ nickname: "Helmet" }, { nickname: "Handlebar", modelId: 60 }] };

async function renderCameras(options, render = renderApp) {
  const app = await render(options);
  await press(/Cameras$/);
  return app;
}

test("shows each camera's model and state", async () => {
  await renderCameras(TWO_CAMERAS);

  expect(screen.getByText("HERO12 Black")).toBeOnTheScreen();
  expect(screen.getByText("Connected · 82%")).toBeOnTheScreen();
  expect(screen.getByText("HERO11 Black Mini")).toBeOnTheScreen();
  expect(screen.getByText("Not seen yet")).toBeOnTheScreen();
});

test("shows when the previous camera was last seen", async () => {
  await renderCameras(TWO_CAMERAS);
  await press("Set active: Handlebar", { durationMs: 120_000 });

  await press(/Cameras$/);

  expect(screen.getByText("Last seen 2 minutes ago · 82%")).toBeOnTheScreen();
});

test("Pair new ends on Remote with the new camera", async () => {
  await renderCameras({ cameras: [{ nickname: "Helmet" }, {}] });

  await press("Pair new");
  await pairCamera(/^GoPro 4822/, "Chest");

  expect(screen.getByRole("button", { name: "Chest, Connected. Cameras" })).toBeOnTheScreen();
});

describe("rename", () => {
  test("shows the new name on Remote", async () => {
    await renderCameras();
    await press("Rename: Helmet");

    typeNickname("O'Brien's «cam»");
    await press("Save");
    await press("Back");

    expect(screen.getByText("O'Brien's «cam»")).toBeOnTheScreen();
  });

  test("is cancelled by Android's back button", async () => {
    await renderCameras();
    await press("Rename: Helmet");

    fireEvent(screen.getByText("Rename camera"), "requestClose");

    expect(screen.queryByText("Rename camera")).toBeNull();
  });
});

describe("forget", () => {
  test("deletes nothing until confirmed", async () => {
    await renderCameras();
    await press("Forget: Helmet");

    await press("Cancel");

    expect(screen.getByText("Helmet")).toBeOnTheScreen();
  });

  test("activates the next camera", async () => {
    await renderCameras(TWO_CAMERAS);
    await press("Forget: Helmet");

    await press("Forget camera", { durationMs: CONNECT_MS });
    await press("Back");

    expect(screen.getByRole("button", { name: "Handlebar, Connected. Cameras" })).toBeOnTheScreen();
  });

  test("of the last camera returns to the empty start", async () => {
    await renderCameras();
    await press("Forget: Helmet");

    await press("Forget camera");

    expect(screen.getByText("No cameras paired")).toBeOnTheScreen();
  });

  test("warns when the camera is recording", async () => {
    await renderCameras({}, renderRecordingApp);

    await press("Forget: Helmet");

    expect(screen.getByText(/^It may be recording/)).toBeOnTheScreen();
  });

  test("reports a storage failure", async () => {
    const { storage } = await renderCameras();
    storage.faults.failsToWrite = true;
    await press("Forget: Helmet");

    await press("Forget camera");

    expect(screen.getByText(/^Could not forget this camera/)).toBeOnTheScreen();
  });
});

describe("switching while recording", () => {
  test("keeps the link until confirmed", async () => {
    const { fakeCamera } = await renderCameras(TWO_CAMERAS, renderRecordingApp);

    await press("Set active: Handlebar");

    expect(screen.getByText("Disconnect from Helmet?")).toBeOnTheScreen();
    expect(fakeCamera.isLinked()).toBe(true);
  });

  test("marks the camera that was left as possibly recording", async () => {
    await renderCameras(TWO_CAMERAS, renderRecordingApp);
    await press("Set active: Handlebar");

    await press("Switch", { durationMs: CONNECT_MS });
    await press(/Cameras$/);

    expect(screen.getByText("May still be recording · 82%")).toBeOnTheScreen();
  });
});
