import { getPacketByteCount } from "core/protocol/gatt"
import { buildFirmwareImage } from "dev/firmware/buildFirmwareImage"
import { DEFAULT_RADIO_OPTIONS } from "dev/simulator/radio/radioTypes"
import { waitForResult } from "test/time"
import {
  expectLockError,
  measureSimulatedTimeMs,
  TransportHarness,
} from "test/transport/TransportHarness"

const IMAGE = buildFirmwareImage({ model: "DLC-200", version: "2.0.0", payloadByteCount: 10_000 })

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.clearAllTimers()
})

async function createScenario(mtu = DEFAULT_RADIO_OPTIONS.mtu) {
  const harness = new TransportHarness({ mtu })
  await harness.connectAsAdmin()
  const onProgress = jest.fn<void, [number]>()
  const startTransfer = (image = IMAGE) =>
    harness.transport.sendFirmware(harness.bleId, image, onProgress)
  return { harness, onProgress, startTransfer }
}

describe("sendFirmware", () => {
  test.each([23, 185, 517])("installs an image at MTU %i", async (mtu) => {
    const { harness, startTransfer } = await createScenario(mtu)
    const logEntry = await waitForResult(startTransfer())
    expect(logEntry).toMatchObject({ action: "firmware", result: "ok" })
    expect((await harness.connect()).firmwareVersion).toBe("2.0.0")
  })

  test("ends the session after the commit", async () => {
    const { harness, startTransfer } = await createScenario()
    await waitForResult(startTransfer())
    expect(harness.disconnectionCodes).toEqual(["connection_lost"])
  })

  test("reports progress up to the image's size", async () => {
    const { onProgress, startTransfer } = await createScenario()
    await waitForResult(startTransfer())
    expect(onProgress).toHaveBeenLastCalledWith(IMAGE.length)
  })

  test.each([23, 185])("fills 16 packets a request at MTU %i", async (mtu) => {
    const { harness, onProgress, startTransfer } = await createScenario(mtu)
    const packetCounts: number[] = []
    onProgress.mockImplementation(() => {
      packetCounts.push(harness.getPackets("to_lock").length)
      harness.packets.length = 0
    })
    await waitForResult(startTransfer())
    expect(new Set(packetCounts.slice(1, -1))).toEqual(new Set([16]))
  })

  test("uses at least 60% of the radio's capacity for a 256 KB image", async () => {
    const { startTransfer } = await createScenario()
    const { mtu, packetsPerInterval, connectionIntervalMs } = DEFAULT_RADIO_OPTIONS
    const image = buildFirmwareImage({
      model: "DLC-200",
      version: "2.0.0",
      payloadByteCount: 256 * 1024,
    })
    const transfer = startTransfer(image)
    const intervalCount = (await measureSimulatedTimeMs(transfer)) / connectionIntervalMs
    const capacityByteCount = intervalCount * packetsPerInterval * getPacketByteCount(mtu)
    expect(await transfer).toMatchObject({ result: "ok" })
    expect(image.length / capacityByteCount).toBeGreaterThanOrEqual(0.6)
  })

  test("lets a command run before the transfer ends", async () => {
    const { harness, startTransfer } = await createScenario(23)
    const transfer = startTransfer()
    await jest.advanceTimersByTimeAsync(500)
    await waitForResult(harness.transport.command(harness.bleId, "unlock"))
    await waitForResult(transfer)
    expect(harness.lock.logEntries.map(({ action }) => action)).toEqual(["unlock", "firmware"])
  })

  test("rejects an image that the lock refuses", async () => {
    const { startTransfer } = await createScenario()
    await expectLockError(startTransfer(IMAGE.slice(0, -1)), "image_rejected")
  })

  test("rejects when the connection drops before the commit", async () => {
    const { harness, startTransfer } = await createScenario()
    harness.radio.dropAfterPackets(harness.serial, "to_lock", 20)
    await expectLockError(startTransfer(), "connection_lost")
    expect(harness.lock.firmwareVersion).toBe("1.2.0")
  })

  test("resolves with null when the commit's response is lost", async () => {
    const { harness, onProgress, startTransfer } = await createScenario()
    onProgress.mockImplementation((sentByteCount) => {
      if (sentByteCount === IMAGE.length) {
        harness.radio.dropAfterPackets(harness.serial, "to_phone", 0)
      }
    })
    expect(await waitForResult(startTransfer())).toBeNull()
    expect(harness.lock.firmwareVersion).toBe("2.0.0")
  })
})
