import { readFileSync, writeFileSync } from "node:fs"

const SOURCE_DIRECTORY = "node_modules/@phosphor-icons/core/assets"
const OUTPUT_PATH = "app/components/base/iconPaths.json"

/** Phosphor icon names. A `-fill` or `-bold` suffix selects that weight. */
const ICON_NAMES = `
  arrow-clockwise arrow-down arrow-elbow-down-right arrow-right arrow-up battery-warning
  battery-warning-fill bluetooth bluetooth-bold bluetooth-slash calendar-blank caret-down
  caret-left caret-right check-bold check-circle-fill circle clipboard-text clock
  clock-counter-clockwise clock-counter-clockwise-fill cpu cpu-fill device-mobile
  dots-six-vertical dots-three-bold envelope-simple export eye eye-slash file-text fingerprint
  folder folder-fill folder-open folder-plus gear gear-fill hourglass info info-fill key key-fill
  link list-checks lock-key lock-key-fill magnifying-glass minus minus-circle password
  password-fill pencil-simple plus prohibit qr-code share-network share-network-fill shield-check
  shield-check-fill sliders-horizontal timer timer-fill trash user user-fill users
  warning-circle-fill warning-fill x x-circle-fill
`
  .trim()
  .split(/\s+/)

function readIconPath(name: string): string {
  const weight = /-(fill|bold)$/.exec(name)?.[1] ?? "regular"
  const svg = readFileSync(`${SOURCE_DIRECTORY}/${weight}/${name}.svg`, "utf8")
  const path = /^<svg[^>]*><path d="([^"]+)"\/><\/svg>/.exec(svg)?.[1]
  if (path === undefined) throw new Error(`Icon "${name}" is not a single SVG path`)
  return path
}

const iconPaths = Object.fromEntries(ICON_NAMES.map((name) => [name, readIconPath(name)]))
writeFileSync(OUTPUT_PATH, `${JSON.stringify(iconPaths, null, 2)}\n`)
