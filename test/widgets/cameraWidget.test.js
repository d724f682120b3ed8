import { addWidgets, getDrawnThemes } from "./androidPlatform";
import {
  darkPalette,
  lightPalette,
  recordingPalette,
  SHUTTER_COLOR,
  STRIPE_COLORS,
} from "../../assets/themes/palettes";
import { drawAllWidgets } from "../../widgets/drawWidgets";
import { createSnapshot } from "./snapshots";
import { listTexts, listViewProps } from "./widgetTree";

async function drawWidget(snapshot, size = { width: 350, height: 156 }) {
  addWidgets([size]);
  await drawAllWidgets(snapshot);
  return getDrawnThemes();
}

function listClickActions(tree) {
  return listViewProps(tree).flatMap(({ clickAction }) => clickAction ?? []);
}

function listSvgs(tree) {
  return listViewProps(tree).flatMap(({ svgString }) => svgString ?? []);
}

function hasStripes(tree) {
  return listSvgs(tree).some((svg) => svg.includes(STRIPE_COLORS[0]));
}

function getButtonSymbolColor(tree) {
  return listViewProps(tree).at(-1).backgroundColor;
}

test("shows the nickname, the state and the detail", async () => {
  const { dark } = await drawWidget(createSnapshot("connected"));

  expect(listTexts(dark)).toEqual(["Helmet", "Connected", "82% · as of 09:41"]);
});

test("gives TalkBack the whole status", async () => {
  const { dark } = await drawWidget(createSnapshot("asleep"));

  expect(dark.props.accessibilityLabel).toBe("Helmet, Asleep, 82% · as of 09:41");
});

test("draws a light and a dark version", async () => {
  const { light, dark } = await drawWidget(createSnapshot("connected"));

  expect(light.props.backgroundColor).toBe(lightPalette.background);
  expect(dark.props.backgroundColor).toBe(darkPalette.background);
});

test("draws a confirmed recording in solid red", async () => {
  const { light } = await drawWidget(createSnapshot("recording"));

  expect(light.props.backgroundColor).toBe(recordingPalette.background);
  expect(hasStripes(light)).toBe(false);
});

test("draws an uncertain recording with stripes", async () => {
  const { light } = await drawWidget(createSnapshot("uncertain"));

  expect(hasStripes(light)).toBe(true);
});

test.each(["recording", "uncertain"])("shows the stop square while %s", async (state) => {
  const { dark } = await drawWidget(createSnapshot(state));

  expect(getButtonSymbolColor(dark)).toBe(recordingPalette.text);
});

test.each(["connected", "asleep", "disconnected"])(
  "shows the record disc while %s",
  async (state) => {
    const { dark } = await drawWidget(createSnapshot(state));

    expect(getButtonSymbolColor(dark)).toBe(SHUTTER_COLOR);
  },
);

test("registers the toggle button after the card that opens the app", async () => {
  const { dark } = await drawWidget(createSnapshot("connected"));

  expect(listClickActions(dark)).toEqual(["OPEN_APP", "TOGGLE_RECORDING"]);
});

test("only opens the app when no camera is paired", async () => {
  const { dark } = await drawWidget(createSnapshot("noCamera"));

  expect(listClickActions(dark)).toEqual(["OPEN_APP"]);
});

test("omits the battery icon when the detail has no percentage", async () => {
  const { dark } = await drawWidget(createSnapshot("connected", { detail: "as of 09:41" }));

  expect(listSvgs(dark)).toEqual([]);
});

test("omits an empty detail", async () => {
  const { dark } = await drawWidget(createSnapshot("disconnected", { detail: "" }));

  expect(listTexts(dark)).toEqual(["Helmet", "Not connected"]);
});

test("draws the expired status with the same detail from expiresAt on", async () => {
  const { dark } = await drawWidget(createSnapshot("recording", { expiresAt: Date.now() }));

  expect(listTexts(dark)).toEqual(["Helmet", "Recording?", "82% · as of 09:41"]);
});

test("keeps the button 48 dp wide at the minimum widget size", async () => {
  const { dark } = await drawWidget(createSnapshot("connected"), { width: 250, height: 60 });

  const button = listViewProps(dark).find(({ clickAction }) => clickAction === "TOGGLE_RECORDING");
  expect(button.width).toBe(48);
});

test("shrinks a long label in a narrow widget", async () => {
  const { dark } = await drawWidget(createSnapshot("disconnected"), { width: 300, height: 156 });

  const label = listViewProps(dark).find(({ text }) => text === "Not connected");
  expect(label.fontSize).toBe(21);
});
