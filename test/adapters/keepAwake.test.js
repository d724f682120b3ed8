import { activateKeepAwakeAsync, deactivateKeepAwake } from "expo-keep-awake";
import { createKeepAwake } from "../../lib/adapters/keepAwake";

jest.mock("expo-keep-awake", () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));

function trackTags() {
  jest.resetAllMocks();
  const tags = new Set();
  activateKeepAwakeAsync.mockImplementation(async (tag) => tags.add(tag));
  deactivateKeepAwake.mockImplementation(async (tag) => tags.delete(tag));
  return tags;
}

test("activate holds a tag", () => {
  const tags = trackTags();

  createKeepAwake().activate();

  expect(tags.size).toBe(1);
});

test("deactivate directly after activate releases the tag", () => {
  const tags = trackTags();
  const keepAwake = createKeepAwake();

  keepAwake.activate();
  keepAwake.deactivate();

  expect(tags.size).toBe(0);
});

test("deactivate without activate makes no native call", () => {
  trackTags();

  createKeepAwake().deactivate();

  expect(deactivateKeepAwake).not.toHaveBeenCalled();
});
