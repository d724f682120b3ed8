const assert = require("node:assert/strict");
const { before, describe, test } = require("node:test");
const { exportBundles, PLATFORMS } = require("./exportBundles");

const MAX_BYTECODE_SIZE = 4_000_000;
// One file of each kind that ships. Finding them proves that the paths have the form tested below.
const EXPECTED_SOURCES = ["/index.js", "/app/index.jsx", "/lib/adapters/bleTransport.js"];
const TOOLING_PATTERN = /^\/(dev|test|scripts)\//;

let bundles = null;

before(() => {
  bundles = exportBundles();
});

for (const platform of PLATFORMS) {
  describe(`the ${platform} bundle`, () => {
    test("holds the production entry, the routes and the real transport", () => {
      const missingSources = EXPECTED_SOURCES.filter(
        (source) => !bundles[platform].sources.includes(source),
      );

      assert.deepEqual(missingSources, []);
    });

    test("holds no file from dev, test or scripts", () => {
      const toolingSources = bundles[platform].sources.filter((source) =>
        TOOLING_PATTERN.test(source),
      );

      assert.deepEqual(toolingSources, []);
    });

    test("is at most 4.0 MB of Hermes bytecode", () => {
      const { byteCount } = bundles[platform];

      assert.ok(
        byteCount <= MAX_BYTECODE_SIZE,
        `byteCount ${byteCount} exceeds ${MAX_BYTECODE_SIZE}`,
      );
    });
  });
}
