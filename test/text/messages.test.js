import { CONNECTION_LABELS, describeConfirmation, describeNotice } from "../../lib/text/messages";

test.each([
  ["notConfirmed", "Camera did not confirm"],
  ["startedLate", "Camera started late"],
  ["notRecording", "Camera is not recording"],
  ["stillRecording", "Camera is still recording"],
  ["stopRecordingFirst", "Stop recording first"],
  ["stillSaving", "Camera is still saving"],
  ["wakeFirst", "Wake the camera first"],
  ["connectFirst", "Connect to the camera first"],
])("the notice %s reads %j", (code, title) => {
  expect(describeNotice({ code, reason: null })).toEqual({ title, detail: null });
});

test("the notice of an unrequested stop gives the duration and the reason", () => {
  expect(describeNotice({ code: "stopped", reason: "cardFull", elapsedSec: 754 })).toEqual({
    title: "Camera stopped recording after 12:34",
    detail: "The card is full.",
  });
});

test.each([
  [null, "Last confirmed 12:34 into the recording"],
  ["batteryEmpty", "The battery is empty."],
])("the notice of an unobserved stop with reason %s has the detail %j", (reason, detail) => {
  expect(describeNotice({ code: "stoppedUnobserved", reason, elapsedSec: 754 })).toEqual({
    title: "Camera stopped recording",
    detail,
  });
});

test.each(["startedLate", "stillRecording"])("the notice %s gives no stop reason", (code) => {
  expect(describeNotice({ code, reason: "overheating" }).detail).toBeNull();
});

test.each([
  [{ type: "start" }, "Recording"],
  [{ type: "stop" }, "Stopped"],
  [{ type: "photo" }, "Photo taken"],
  [{ type: "hilight", count: 2 }, "HiLight 2"],
  [{ type: "mode", mode: "timelapse" }, "Time Lapse"],
])("the confirmation %j reads %j", (event, expectedText) => {
  expect(describeConfirmation(event)).toBe(expectedText);
});

test("the connection chip has the four labels of the product", () => {
  expect(CONNECTION_LABELS).toEqual({
    connected: "Connected",
    connecting: "Connecting",
    disconnected: "Not connected",
    asleep: "Asleep",
  });
});
