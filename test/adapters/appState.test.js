import { createAppState } from "../../lib/adapters/appState";
import { installAppState } from "./helpers";

test.each([
  ["active", true],
  ["background", false],
  ["inactive", false],
  ["unknown", false],
])("after a launch in %s, isForeground is %s", (state, expected) => {
  installAppState(state);

  expect(createAppState().isForeground()).toBe(expected);
});

test.each([
  ["active", ["inactive", "active"], []],
  ["active", ["inactive", "background", "background"], [false]],
  ["background", ["inactive", "background"], []],
  ["background", ["inactive", "active"], [true]],
])("from %s, the states %j report %j", (initialState, states, expectedChanges) => {
  const { setState } = installAppState(initialState);
  const changes = [];
  createAppState().subscribe((isForeground) => changes.push(isForeground));

  states.forEach(setState);

  expect(changes).toEqual(expectedChanges);
});

test("releases the native listener with the last subscriber", () => {
  const { getListenerCount } = installAppState("active");
  const unsubscribe = createAppState().subscribe(jest.fn());

  unsubscribe();

  expect(getListenerCount()).toBe(0);
});
