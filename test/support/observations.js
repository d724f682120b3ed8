import { describeNotice } from "../../lib/text/messages";
import { getRequestName } from "../fakes/camera/requests";

/** Counts the requests of this name that reached the first camera. */
export function countRequests(app, name) {
  return app.fakeCamera.getRequests(name).length;
}

function getOperationName({ type, channel, packet }) {
  if (type === "write") return getRequestName(channel, [...packet.subarray(1)]);
  return type === "subscribe" ? `subscribe ${channel}` : type;
}

/** Names each transport call from `startIndex` on: "connect", "subscribe query", "start". */
export function getOperationNames(app, startIndex = 0) {
  return app.operations.slice(startIndex).map(getOperationName);
}

/** Returns the times at which the app handed a request of this name to the transport. */
export function getWriteTimes(app, name) {
  return app.operations.filter((entry) => getOperationName(entry) === name).map(({ at }) => at);
}

export function getIntervals(times) {
  return times.slice(1).map((time, index) => time - times[index]);
}

/** Returns the `{ title, detail }` of the notice that stays on Remote, or null. */
export function getNotice(app) {
  const { notice } = app.getRemote().recording;
  return notice && describeNotice(notice);
}

/** Returns the text of the notice that Remote shows briefly, or null. */
export function getTransientText(app) {
  const code = app.getRemote().transientNotice;
  return code && describeNotice({ code }).title;
}

export function getElapsedSec(app) {
  return Math.floor((Date.now() - app.getRemote().recording.startedAt) / 1000);
}

export function getCameras(app) {
  return app.services.appStore.getState().cameras;
}

export function getNotifications(app, kind) {
  return app.phone.outputs.notifications.filter((notification) => notification.kind === kind);
}

/** Returns an array that receives the current recording phase and each later one. */
export function trackPhases(app) {
  const phases = [app.getPhase()];
  app.services.remoteStore.subscribe(({ recording }) => {
    if (recording.phase !== phases.at(-1)) phases.push(recording.phase);
  });
  return phases;
}
