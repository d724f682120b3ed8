/** Each channel is one write characteristic and the notify characteristic that answers it. */
export const CHANNELS = {
  command: "command",
  settings: "settings",
  query: "query",
  network: "network",
};
