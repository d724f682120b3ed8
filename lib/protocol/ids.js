// The first payload byte of each request and message. Ids are unique only within a channel.

export const COMMAND_IDS = {
  shutter: 0x01,
  sleep: 0x05,
  hilight: 0x18,
  hardwareInfo: 0x3c,
  loadGroup: 0x3e,
  loadPreset: 0x40,
};

export const KEEP_ALIVE_ID = 0x5b;

export const QUERY_IDS = {
  getStatuses: 0x13,
  registerStatuses: 0x53,
  statusNotification: 0x93,
};

// A protobuf payload starts with a feature id and an action id.
export const PRESET_FEATURE = { id: 0xf5, request: 0x72, reply: 0xf2, notification: 0xf3 };
export const PAIRING_FEATURE = { id: 0x03, request: 0x01, reply: 0x81 };

export const TLV_SUCCESS = 0;
