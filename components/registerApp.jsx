import { registerRootComponent } from "expo";
import { ExpoRoot } from "expo-router";
import { Fragment } from "react";
import { ServicesContext } from "./useServices";

/** Mounts the routes on `services`, inside the optional `Frame` component. */
export function registerApp(services, Frame = Fragment) {
  const routes = require.context("../app");

  function App() {
    return (
      <ServicesContext value={services}>
        <Frame>
          <ExpoRoot context={routes} />
        </Frame>
      </ServicesContext>
    );
  }

  registerRootComponent(App);
}
