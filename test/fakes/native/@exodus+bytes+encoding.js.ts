// The real library, loaded as on a phone. Where it sees Node's Buffer, it takes Expo's TextDecoder for Node's.
const { Buffer } = globalThis;
delete globalThis.Buffer;
try {
  module.exports = jest.requireActual('@exodus/bytes/encoding.js');
} finally {
  globalThis.Buffer = Buffer;
}
