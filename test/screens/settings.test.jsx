import { lightPalette, darkPalette } from "../../assets/themes/palettes";
import { press, renderApp, restartApp, screen } from "../support/renderApp";

async function renderSettings(options) {
  const app = await renderApp(options);
  await press("Settings");
  return app;
}

describe.each([
  [/^Haptics/, true],
  [/^Spoken confirmations/, false],
  [/^Double-tap to record/, false],
  [/^Auto-reconnect/, true],
  [/^Keep screen awake/, true],
])("the switch %s", (name, isOnByDefault) => {
  test(`is ${isOnByDefault ? "on" : "off"} by default`, async () => {
    await renderSettings();

    expect(screen.getByRole("switch", { name, checked: isOnByDefault })).toBeOnTheScreen();
  });

  test("keeps a change across a restart", async () => {
    const app = await renderSettings();
    await press(name, { role: "switch" });

    await restartApp(app);
    await press("Settings");

    expect(screen.getByRole("switch", { name, checked: !isOnByDefault })).toBeOnTheScreen();
  });
});

test("turning haptics off takes effect at once", async () => {
  const { phone } = await renderSettings();
  await press(/^Haptics/, { role: "switch" });
  await press("Back");

  await press("Start recording");

  expect(phone.outputs.haptics).toEqual([]);
});

test("the volume-key choice survives a restart", async () => {
  const app = await renderSettings();
  await press("Volume keys, Change mode");
  await press(/^Record and HiLight/, { role: "radio" });

  await restartApp(app);
  await press("Settings");

  expect(screen.getByRole("button", { name: "Volume keys, Record and HiLight" })).toBeOnTheScreen();
});

test.each([
  [/^Dark/, darkPalette],
  [/^Light/, lightPalette],
])("the theme %s applies to Remote at once", async (name, palette) => {
  await renderSettings();
  await press(/^Theme/);

  await press(name, { role: "radio" });
  await press("Back");

  expect(screen.getByTestId("remote")).toHaveStyle({ backgroundColor: palette.background });
});

describe("About", () => {
  test("lists the seven models with their minimum firmware", async () => {
    await renderApp({ initialUrl: "/about" });

    expect(screen.getAllByLabelText(/, firmware .* or later$/)).toHaveLength(7);
    expect(screen.getByLabelText("HERO9 Black, firmware 01.70.00 or later")).toBeOnTheScreen();
  });

  test("explains only this platform's quick actions", async () => {
    await renderApp({ initialUrl: "/about" });

    expect(screen.getByText("Back Tap")).toBeOnTheScreen();
    expect(screen.queryByText("Quick Settings tile")).toBeNull();
  });
});
