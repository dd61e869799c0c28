import { importShare } from "./sharing/importShare"
import { issuedShares } from "./sharing/issuedShares"
import { shareLocks } from "./sharing/shareLocks"

export const sharing = {
  moreNames: "{{names}} and {{count}} more",
  never: "Never",
  noExpiry: "No end date",
  ...shareLocks,
  import: importShare,
  issued: issuedShares,
} as const
