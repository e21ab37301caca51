// @exodus/bytes takes a global Buffer as proof that TextDecoder is Node's, but jest-expo installs the phone's, which
// reads only UTF-8. Loading the library without Buffer, as on a phone, makes it use its own decoders.
const nodeBuffer = globalThis.Buffer;
globalThis.Buffer = undefined;
require('@exodus/bytes/utf16.js');
globalThis.Buffer = nodeBuffer;
