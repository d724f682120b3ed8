// Draws the shutter dial as SVG and renders the launcher, notification and splash icons to assets/.
const path = require("node:path");
const { launchChromium } = require("./chromium");

const OUTPUT_DIRECTORY = path.join(__dirname, "..", "assets");
const BACKGROUND_COLOR = "#0D0F13";

// Lengths are percentages of the dial's radius.
const DETAILED_DIAL = {
  tickCount: 60,
  litTickCount: 21,
  majorTick: { length: 16, width: 4.4 },
  minorTick: { length: 10, width: 2.6 },
  ring: { radius: 70, width: 7 },
  discRadius: 59,
};
// At status-bar size 60 ticks blur into a band, and 12 long ones read as a brightness symbol.
const SIMPLE_DIAL = {
  tickCount: 24,
  litTickCount: 9,
  majorTick: { length: 13, width: 11 },
  minorTick: { length: 13, width: 11 },
  ring: { radius: 70, width: 12 },
  discRadius: 53,
};

const DARK_COLORS = { tick: "#525C6B", litTick: "#EDEFF3", ring: "#EDEFF3", disc: "#E5213B" };
const LIGHT_COLORS = { tick: "#C7C7CE", litTick: "#1D1D1F", ring: "#1D1D1F", disc: "#E5213B" };
// Android tints these icons and keeps only their alpha channel.
const MASK_COLORS = { tick: "#FFFFFF80", litTick: "#FFFFFF", ring: "#FFFFFF", disc: "#FFFFFF" };

// Android guarantees a 66 dp circle of the 108 dp adaptive layer, and launchers show about 72 dp.
const ADAPTIVE_SCALE = 58 / 108;

// `scale` is the dial's diameter as a fraction of the image's width.
const ICONS = [
  { name: "icon", scale: 0.82, dial: DETAILED_DIAL, colors: DARK_COLORS, isOpaque: true },
  { name: "adaptive-icon", scale: ADAPTIVE_SCALE, dial: DETAILED_DIAL, colors: DARK_COLORS },
  { name: "monochrome-icon", scale: ADAPTIVE_SCALE, dial: DETAILED_DIAL, colors: MASK_COLORS },
  { name: "notification-icon", size: 96, scale: 22 / 24, dial: SIMPLE_DIAL, colors: MASK_COLORS },
  { name: "splash-icon", scale: 0.98, dial: DETAILED_DIAL, colors: LIGHT_COLORS },
  { name: "splash-icon-dark", scale: 0.98, dial: DETAILED_DIAL, colors: DARK_COLORS },
];

function drawTick(dial, colors, index) {
  const isMajor = index % (dial.tickCount / 12) === 0;
  const { length, width } = isMajor ? dial.majorTick : dial.minorTick;
  const color = index < dial.litTickCount ? colors.litTick : colors.tick;
  return `<rect x="${-width / 2}" y="-100" width="${width}" height="${length}" rx="${width / 2}"
    fill="${color}" transform="rotate(${(360 * index) / dial.tickCount})" />`;
}

function drawIcon({ scale, dial, colors, isOpaque }) {
  const extent = 100 / scale;
  const ticks = Array.from({ length: dial.tickCount }, (_, index) => drawTick(dial, colors, index));
  return `<svg viewBox="${-extent} ${-extent} ${2 * extent} ${2 * extent}"
    style="position: fixed; inset: 0; background: ${isOpaque ? BACKGROUND_COLOR : "none"}">
    ${ticks.join("")}
    <circle r="${dial.ring.radius}" fill="none" stroke="${colors.ring}" stroke-width="${dial.ring.width}" />
    <circle r="${dial.discRadius}" fill="${colors.disc}" />
  </svg>`;
}

async function renderIcons() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage();
    for (const { name, size = 1024, ...icon } of ICONS) {
      const outputPath = path.join(OUTPUT_DIRECTORY, `${name}.png`);
      await page.setViewportSize({ width: size, height: size });
      await page.setContent(drawIcon(icon));
      await page.screenshot({ path: outputPath, omitBackground: !icon.isOpaque });
      console.log(`Wrote ${path.relative(process.cwd(), outputPath)} (${size} px)`);
    }
  } finally {
    await browser.close();
  }
}

renderIcons().catch((error) => {
  console.error(error);
  process.exitCode = 1;
});
