import { createEvent } from "test/builders/activity"

import { describeEvent } from "./describeEvent"

test.each([
  [{ source: "app", actorLabel: "Office phone" }, "Unlocked", "You · app"],
  [{ source: "quick_action", result: "timeout" }, "Unlock timed out", "You · quick action"],
  [{ source: "app", result: "failed", detail: "Jammed" }, "Unlock failed", "Jammed · You · app"],
  [{ source: "app", action: "pin_change", detail: "User PIN" }, "User PIN changed", "You · app"],
  [{ actorLabel: "Van 1 crew" }, "Unlocked", "Van 1 crew · lock log"],
  [{ action: "auto_lock" }, "Locked automatically", "Lock log"],
])("%j has the title %j and the caption %j", (fields, title, caption) => {
  expect(describeEvent(createEvent({ at: 0, ...fields }))).toMatchObject({ title, caption })
})
