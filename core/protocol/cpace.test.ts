import { createScalar, multiplyPoint } from "./cpace"
import { ProtocolError } from "./ProtocolError"

describe("multiplyPoint", () => {
  test("rejects the identity element", () => {
    expect(() => multiplyPoint(createScalar(), new Uint8Array(32))).toThrow(ProtocolError)
  })

  test("rejects a non-canonical encoding", () => {
    expect(() => multiplyPoint(createScalar(), new Uint8Array(32).fill(0xff))).toThrow(
      ProtocolError,
    )
  })
})
