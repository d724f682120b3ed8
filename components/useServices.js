import { createContext, use } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";
import { findCamera } from "../lib/camera/selectors";

export const ServicesContext = createContext(null);

export function useServices() {
  return use(ServicesContext);
}

// A selector may return a new flat object or array: results are compared shallowly.

export function useApp(selector) {
  return useStore(useServices().appStore, useShallow(selector));
}

export function useRemote(selector) {
  return useStore(useServices().remoteStore, useShallow(selector));
}

export function useSettings(selector) {
  return useStore(useServices().settingsStore, useShallow(selector));
}

export function useSession() {
  return useApp((app) => app.session);
}

export function useActiveCamera() {
  const cameraId = useRemote((remote) => remote.cameraId);
  return useApp((app) => findCamera(app.cameras, cameraId));
}
