import { advanceTime, launchApp, WAKE_MS } from "../support/testApp";
import { getNicknames, TWO_CAMERAS } from "./helpers";

const NICKNAMES = [
  `Zoë's "best" cam`,
  "'); DROP TABLE cameras--",
  "? $1 :id %_ \\",
  "007",
  "🏂👩‍👩‍👧🇳🇴",
  "كاميرا الخوذة",
  "ヘルメット",
];

test.each(NICKNAMES)("keeps the new name %s across a restart", async (nickname) => {
  const app = await launchApp({ cameras: TWO_CAMERAS });

  await app.services.registry.renameCamera("id-Helmet", nickname);
  await app.launch();

  expect(getNicknames(app)).toEqual([nickname, "Chest"]);
});

test.each(NICKNAMES)("keeps the pairing name %s across a restart", async (nickname) => {
  const app = await launchApp({ cameras: [{}] });
  app.services.pairing.pairDevice(app.fakeCamera.getAdvertisement());
  await advanceTime(WAKE_MS);

  await app.services.pairing.saveCamera(nickname);
  await app.launch();

  expect(getNicknames(app)).toEqual([nickname]);
});
