// Renders the image that Android's widget picker shows: widgets/CameraWidget.jsx, connected, dark.
const fs = require("node:fs");
const path = require("node:path");
const [MEDIUM_FONT_PATH, BOLD_FONT_PATH] = require("../plugins/widgetFonts");
const { launchChromium } = require("./chromium");

const PROJECT_DIRECTORY = path.join(__dirname, "..");
const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, "assets", "widget-preview.png");
const VIEWPORT = { width: 350, height: 156 };

function createFontFace(fontPath, weight) {
  const fontData = fs.readFileSync(path.join(PROJECT_DIRECTORY, fontPath), "base64");
  const source = `url(data:font/ttf;base64,${fontData})`;
  return `@font-face { font-family: Outfit; font-weight: ${weight}; src: ${source}; }`;
}

function createHtml() {
  return `<style>${createFontFace(MEDIUM_FONT_PATH, 500)} ${createFontFace(BOLD_FONT_PATH, 700)}</style>
    <body style="margin: 0">
      <svg viewBox="0 0 350 156" font-family="Outfit" font-size="15" font-weight="500" fill="#98A0AE">
        <rect width="350" height="156" rx="24" fill="#0D0F13"/>
        <circle cx="26.5" cy="47" r="4.5" fill="#22C55E"/>
        <text x="38" y="52">Helmet</text>
        <text x="22" y="88" font-size="28" font-weight="700" fill="#EDEFF3">Connected</text>
        <g transform="translate(22 101) scale(0.667)" fill="none" stroke="#98A0AE" stroke-width="2" stroke-linecap="round">
          <rect x="2" y="6" width="16" height="12" rx="2"/>
          <path d="M6 10v4M10 10v4M22 10v4"/>
        </g>
        <text x="44" y="114">82% · as of 09:41</text>
        <circle cx="279" cy="78" r="47" fill="none" stroke="#EDEFF3" stroke-width="4"/>
        <circle cx="279" cy="78" r="39" fill="#E5213B"/>
      </svg>
    </body>`;
}

async function renderWidgetPreview() {
  const browser = await launchChromium();
  try {
    const page = await browser.newPage({ viewport: VIEWPORT, deviceScaleFactor: 2 });
    await page.setContent(createHtml());
    await page.screenshot({ path: OUTPUT_PATH, omitBackground: true });
  } finally {
    await browser.close();
  }
}

renderWidgetPreview();
