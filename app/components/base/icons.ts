import phosphorPaths from "./iconPaths.json"

/** Paths on a 256-unit grid. Phosphor's open lock looks closed when small, hence `unlocked`. */
export const ICON_PATHS = {
  ...phosphorPaths,
  locked:
    "M72 100h112a28 28 0 0 1 28 28v72a28 28 0 0 1-28 28H72a28 28 0 0 1-28-28v-72a28 28 0 0 1 28-28ZM128 146a18 18 0 0 0 0 36a18 18 0 0 0 0-36ZM72 104V80a56 56 0 0 1 112 0v24h-22V80a34 34 0 0 0-68 0v24Z",
  unlocked:
    "M46 100h112a28 28 0 0 1 28 28v72a28 28 0 0 1-28 28H46a28 28 0 0 1-28-28v-72a28 28 0 0 1 28-28ZM102 146a18 18 0 0 0 0 36a18 18 0 0 0 0-36ZM134 104V68a54 54 0 0 1 108 0v20a11 11 0 0 1-22 0V68a32 32 0 0 0-64 0v36Z",
}

export type IconName = keyof typeof ICON_PATHS
