/** The peer sent bytes that violate the protocol. `message` never contains a PIN or a key. */
export class ProtocolError extends Error {
  override readonly name = "ProtocolError"
}
