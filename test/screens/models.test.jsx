import { isScreenSolidRed, pairCamera, press, renderApp, screen } from "../support/renderApp";

const ALL_MODES = ["Video", "Photo", "Time Lapse"];

describe.each([
  ["HERO9 Black", 55, ALL_MODES],
  ["HERO10 Black", 57, ALL_MODES],
  ["HERO11 Black", 58, ALL_MODES],
  ["HERO11 Black Mini", 60, ["Video"]],
  ["HERO12 Black", 62, ALL_MODES],
  ["HERO13 Black", 65, ALL_MODES],
  ["MAX 2", 64, ALL_MODES],
])("%s", (modelName, modelId, expectedModes) => {
  test("pairs, records, marks a HiLight and stops", async () => {
    const { phone } = await renderApp({ cameras: [{ modelId }] });
    await press("Pair camera");
    await pairCamera(`GoPro 4821, ${modelName} · Ready to pair`, "Helmet");

    await press("Start recording");
    await press("HiLight");
    await press("Stop recording");

    expect(phone.outputs.haptics).toEqual(["start", "hilight", "stop"]);
    expect(isScreenSolidRed()).toBe(false);
  });

  test("offers only its own modes", async () => {
    await renderApp({ cameras: [{ nickname: "Helmet", modelId }] });

    const modes = screen.getAllByRole("radio").map((radio) => radio.props.accessibilityLabel);

    expect(modes).toEqual(expectedModes);
  });

  test("shows the active preset's caption", async () => {
    await renderApp({ cameras: [{ nickname: "Helmet", modelId }] });

    expect(screen.getByText("4K · 60 · Wide")).toBeOnTheScreen();
  });
});
