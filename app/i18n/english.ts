import { activity } from "./en/activity"
import { addLock } from "./en/addLock"
import { admin } from "./en/admin"
import { appLock } from "./en/appLock"
import { common } from "./en/common"
import { errors } from "./en/errors"
import { events } from "./en/events"
import { firmware } from "./en/firmware"
import { groups } from "./en/groups"
import { lockDetail } from "./en/lockDetail"
import { locks } from "./en/locks"
import { quickAction } from "./en/quickAction"
import { settings } from "./en/settings"
import { sharing } from "./en/sharing"
import { shell } from "./en/shell"
import { status } from "./en/status"

export const english = {
  activity,
  addLock,
  admin,
  appLock,
  common,
  errors,
  events,
  firmware,
  groups,
  lockDetail,
  locks,
  quickAction,
  settings,
  sharing,
  shell,
  status,
} as const
