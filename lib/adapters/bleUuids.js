import { CHANNELS } from "../protocol/channels";

function getGoProUuid(shortId) {
  return `b5f9${shortId}-aa8d-11e3-9046-0002a5d5c51b`;
}

function getChannelUuids(service, writeId, notifyId) {
  return { service, write: getGoProUuid(writeId), notify: getGoProUuid(notifyId) };
}

export const CONTROL_SERVICE_UUID = "0000fea6-0000-1000-8000-00805f9b34fb";

export const CHANNEL_UUIDS = {
  [CHANNELS.command]: getChannelUuids(CONTROL_SERVICE_UUID, "0072", "0073"),
  [CHANNELS.settings]: getChannelUuids(CONTROL_SERVICE_UUID, "0074", "0075"),
  [CHANNELS.query]: getChannelUuids(CONTROL_SERVICE_UUID, "0076", "0077"),
  [CHANNELS.network]: getChannelUuids(getGoProUuid("0090"), "0091", "0092"),
};

export const WIFI_SERVICE_UUID = getGoProUuid("0001");
export const WIFI_PASSWORD_UUID = getGoProUuid("0003");
