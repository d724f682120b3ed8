import { defineTask } from "expo-task-manager";
import { finishQuickAction, registerQuickActionTask } from "../../modules/rollcue-background";
import { warnOnFailure } from "./warnOnFailure";

const TASK_NAME = "quickAction";

export function createQuickActions() {
  /**
   * Call once, at module scope: a background launch mounts no screen. `handler` receives
   * `{ action, requestedAt }` and resolves to whether the camera confirmed the action.
   */
  function subscribe(handler) {
    defineTask(TASK_NAME, async ({ data: { requestId, action, requestedAt } }) => {
      const isConfirmed = await handler({ action, requestedAt });
      // On iOS the task manager does not say which execution ended, and two can overlap.
      await warnOnFailure(`Finishing ${action} request ${requestId}`, () =>
        finishQuickAction(requestId, isConfirmed),
      );
    });
    warnOnFailure(`Registration of task ${TASK_NAME}`, () => registerQuickActionTask(TASK_NAME));
  }

  return { subscribe };
}
