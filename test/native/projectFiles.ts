import { readFileSync } from "node:fs"
import path from "node:path"

import { XMLParser } from "fast-xml-parser"
import plist from "plist"
import xcode from "xcode"

const ROOT_DIRECTORY = path.resolve(__dirname, "../..")
export const IOS_SOURCE_DIRECTORY = "ios/DigitalLockControl"

export function resolvePath(...segments: string[]): string {
  return path.resolve(ROOT_DIRECTORY, ...segments)
}

export function readText(...segments: string[]): string {
  return readFileSync(resolvePath(...segments), "utf8")
}

export function readInfoPlist() {
  return plist.parse(readText(IOS_SOURCE_DIRECTORY, "Info.plist"))
}

/** Attributes become properties, without their namespace prefix. */
export function readAndroidXml(relativePath: string) {
  const parser = new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: "",
    removeNSPrefix: true,
  })
  return parser.parse(readText("android/app/src/main", relativePath), true)
}

export function readXcodeProject() {
  return xcode.project(resolvePath(`${IOS_SOURCE_DIRECTORY}.xcodeproj/project.pbxproj`)).parseSync()
}
