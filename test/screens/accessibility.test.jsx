import { StatusBar } from "react-native";
import {
  press,
  renderApp,
  renderRecordingApp,
  screen,
  selectNearbyCamera,
  simulate,
} from "../support/renderApp";

const TWO_CAMERAS = { cameras: [{ nickname: "Helmet" }, { nickname: "Handlebar" }, {}] };

// Every host view that responds to touch or text, whatever its role.
function findControls() {
  return screen.root.findAll(({ type, props }) => {
    const isInteractive = props.onClick !== undefined || props.onChangeText !== undefined;
    return typeof type === "string" && isInteractive && !props["aria-hidden"];
  });
}

function getLabel({ props }) {
  return props.accessibilityLabel ?? props["aria-label"];
}

describe.each([
  ["idle Remote", []],
  ["recording Remote", ["Start recording"]],
  ["locked Remote", ["Start recording", "Lock screen"]],
  ["Presets", ["Presets"]],
  ["Cameras", [/Cameras$/]],
  ["the rename dialog", [/Cameras$/, "Rename: Helmet"]],
  ["the forget dialog", [/Cameras$/, "Forget: Helmet"]],
  ["Pairing", [/Cameras$/, "Pair new"]],
  ["Settings", ["Settings"]],
  ["the theme dialog", ["Settings", /^Theme/]],
  ["About", ["Settings", /^About/]],
])("on %s", (_, buttonNames) => {
  test("every control has a label and a role", async () => {
    await renderApp(TWO_CAMERAS);
    for (const name of buttonNames) await press(name);

    const controls = findControls();

    expect(controls.length).toBeGreaterThan(0);
    expect(controls.filter((control) => !getLabel(control))).toEqual([]);
    expect(controls.filter(({ type, props }) => type !== "TextInput" && !props.role)).toEqual([]);
  });
});

test("Remote's controls are read from top to bottom", async () => {
  await renderApp();

  expect(findControls().map(getLabel)).toEqual([
    "Helmet, Connected. Cameras",
    "Sleep",
    "Settings",
    "Presets",
    "Start recording",
    "Video",
    "Photo",
    "Time Lapse",
  ]);
});

describe("the screen reader announces", () => {
  test("the start and the end of a recording", async () => {
    const { phone } = await renderRecordingApp();

    await press("Stop recording");

    expect(phone.outputs.announcements.slice(-2)).toEqual(["Recording", "Not recording"]);
  });

  test("link loss during a recording", async () => {
    const { fakeCamera, phone } = await renderRecordingApp();

    await simulate(fakeCamera.dropLink);

    expect(phone.outputs.announcements).toContain("Camera may still be recording");
  });

  test("an alert", async () => {
    const { fakeCamera, phone } = await renderApp();

    await simulate(() => fakeCamera.update({ card: "full" }));

    expect(phone.outputs.announcements).toContain("Card is full. Swap the card or delete footage.");
  });

  test("a pairing failure", async () => {
    const { phone } = await renderApp({ cameras: [{ modelId: 70 }], initialUrl: "/pair" });

    await selectNearbyCamera(/^GoPro/);

    expect(phone.outputs.announcements.at(-1)).toMatch(/^Model not supported/);
  });
});

describe("in the light theme the status bar", () => {
  const getBarStyle = () => screen.UNSAFE_getAllByType(StatusBar).at(-1).props.barStyle;

  test("is light on the red screen", async () => {
    await renderRecordingApp({ settings: { theme: "light" } });

    expect(getBarStyle()).toBe("light-content");
  });

  test("is dark again on a screen that covers the red one", async () => {
    await renderRecordingApp({ settings: { theme: "light" } });

    await press("Settings");

    expect(getBarStyle()).toBe("dark-content");
  });
});
