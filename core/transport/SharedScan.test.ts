import { TransportHarness } from "test/transport/TransportHarness"

beforeEach(() => {
  jest.useFakeTimers()
})

afterEach(() => {
  jest.clearAllTimers()
})

function createScenario() {
  const harness = new TransportHarness()
  return { ...harness, startScan: jest.spyOn(harness.gattClient, "startScan") }
}

describe("scan", () => {
  test("reports a lock with the serial from its name", async () => {
    const { transport, bleId, serial } = createScenario()
    const listener = jest.fn()
    transport.scan(listener)
    await jest.advanceTimersByTimeAsync(250)
    expect(listener).toHaveBeenCalledWith({ bleId, serial, rssi: -60 })
  })

  test("skips an advertisement without a lock's name", () => {
    const { transport, startScan } = createScenario()
    const listener = jest.fn()
    transport.scan(listener)
    startScan.mock.calls[0]?.[0]({ bleId: "other", localName: null, rssi: -50 })
    expect(listener).not.toHaveBeenCalled()
  })

  test("shares one scan until its last listener leaves", () => {
    const { transport, gattClient, startScan } = createScenario()
    const stopFirst = transport.scan(jest.fn())
    const stopSecond = transport.scan(jest.fn())
    stopFirst()
    expect(gattClient.isScanning).toBe(true)
    stopSecond()
    expect(gattClient.isScanning).toBe(false)
    expect(startScan).toHaveBeenCalledTimes(1)
  })

  test("leaves no timer after its last listener leaves", () => {
    const { transport } = createScenario()
    const idleTimerCount = jest.getTimerCount()
    transport.scan(jest.fn())()
    expect(jest.getTimerCount()).toBe(idleTimerCount)
  })

  test("starts at most 4 times in 30 s, and then resumes", async () => {
    const { transport, gattClient, startScan } = createScenario()
    for (let index = 0; index < 10; index++) {
      transport.scan(jest.fn())()
    }
    transport.scan(jest.fn())
    await jest.advanceTimersByTimeAsync(30_000)
    expect(startScan).toHaveBeenCalledTimes(4)
    await jest.advanceTimersByTimeAsync(1_000)
    expect(gattClient.isScanning).toBe(true)
  })

  test("restarts after an error", async () => {
    const { transport, startScan } = createScenario()
    transport.scan(jest.fn())
    startScan.mock.calls[0]?.[1](new Error("Scan failed"))
    await jest.advanceTimersByTimeAsync(8_000)
    expect(startScan).toHaveBeenCalledTimes(2)
  })

  test("waits while Bluetooth is off and restarts when it returns", async () => {
    const { transport, gattClient, startScan } = createScenario()
    transport.scan(jest.fn())
    gattClient.setBluetoothState("off")
    await jest.advanceTimersByTimeAsync(60_000)
    expect(startScan).toHaveBeenCalledTimes(1)
    gattClient.setBluetoothState("on")
    expect(gattClient.isScanning).toBe(true)
  })

  test("restarts every 5 minutes", async () => {
    const { transport, startScan } = createScenario()
    startScan.mockReturnValue(jest.fn())
    transport.scan(jest.fn())
    await jest.advanceTimersByTimeAsync(10 * 60_000)
    expect(startScan).toHaveBeenCalledTimes(3)
  })
})
