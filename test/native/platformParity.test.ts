import {
  IOS_SOURCE_DIRECTORY,
  readAndroidXml,
  readInfoPlist,
  readText,
  readXcodeProject,
} from "./projectFiles"

const APPLICATION_ID = "com.digitallockcontrol.app"
const URL_SCHEME = "digitallockcontrol"

const appJson = JSON.parse(readText("app.json"))
const packageJson = JSON.parse(readText("package.json"))
const { manifest } = readAndroidXml("AndroidManifest.xml")
const gradleScript = readText("android/app/build.gradle")
const infoPlist = readInfoPlist()
const xcodeProject = readXcodeProject()
const permissions: { name: string; node?: string }[] = manifest["uses-permission"]

test("both platforms have the same application id", () => {
  expect(gradleScript).toContain(`applicationId "${APPLICATION_ID}"`)
  expect(xcodeProject.getBuildProperty("PRODUCT_BUNDLE_IDENTIFIER", "Debug")).toBe(APPLICATION_ID)
  expect(xcodeProject.getBuildProperty("PRODUCT_BUNDLE_IDENTIFIER", "Release")).toBe(APPLICATION_ID)
})

test("both platforms have the version of package.json", () => {
  expect(gradleScript).toContain(`versionName "${packageJson.version}"`)
  expect(xcodeProject.getBuildProperty("MARKETING_VERSION", "Release")).toBe(packageJson.version)
})

test("both platforms have the same launcher label", () => {
  expect(readAndroidXml("res/values/strings.xml").resources.string).toContainEqual({
    name: "launcher_label",
    "#text": infoPlist.CFBundleDisplayName,
  })
})

test("both platforms start the component that index.js registers", () => {
  const mainActivityPath = `android/app/src/main/java/${APPLICATION_ID.replaceAll(".", "/")}/MainActivity.kt`

  expect(readText(mainActivityPath)).toContain(`"${appJson.name}"`)
  expect(readText(IOS_SOURCE_DIRECTORY, "SceneDelegate.swift")).toContain(`"${appJson.name}"`)
})

test("both platforms register the scheme of share links", () => {
  expect(manifest.application.activity["intent-filter"]).toContainEqual(
    expect.objectContaining({ data: { scheme: URL_SCHEME } }),
  )
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([URL_SCHEME])
})

test("both platforms are portrait only", () => {
  expect(manifest.application.activity.screenOrientation).toBe("portrait")
  expect(infoPlist.UISupportedInterfaceOrientations).toEqual(["UIInterfaceOrientationPortrait"])
})

test("neither platform mirrors the English layout on a right-to-left phone", () => {
  expect(manifest.application.supportsRtl).toBe("false")
  expect(xcodeProject.getFirstProject().firstProject.knownRegions).toEqual(["en", "Base"])
})

test.each([
  ["BLUETOOTH_SCAN", "NSBluetoothAlwaysUsageDescription"],
  ["BLUETOOTH_CONNECT", "NSBluetoothPeripheralUsageDescription"],
  ["USE_BIOMETRIC", "NSFaceIDUsageDescription"],
])("Android declares %s and iOS explains %s", (permission, purposeKey) => {
  const declaredNames = permissions.filter(({ node }) => node !== "remove").map(({ name }) => name)

  expect(declaredNames).toContain(`android.permission.${permission}`)
  expect(infoPlist[purposeKey]).toMatch(/^Lock Control uses /)
})

test("Android scans without a location permission", () => {
  expect(permissions).toEqual(
    expect.arrayContaining([
      { name: "android.permission.BLUETOOTH_SCAN", usesPermissionFlags: "neverForLocation" },
      { name: "android.permission.ACCESS_COARSE_LOCATION", node: "remove" },
      { name: "android.permission.ACCESS_FINE_LOCATION", node: "remove" },
    ]),
  )
})

test("Android excludes the app's data from backups and device transfer", () => {
  const rules = readAndroidXml("res/xml/data_extraction_rules.xml")["data-extraction-rules"]

  expect(manifest.application.allowBackup).toBe("false")
  expect(rules["device-transfer"].exclude).toContainEqual({ domain: "database", path: "." })
})
