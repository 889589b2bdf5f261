const viewOf = ({ buffer, byteLength, byteOffset }) => new DataView(buffer, byteOffset, byteLength);

// One character for each byte, to compare with the signatures and tags of a file format.
const latin1 = (bytes, start, length) => String.fromCharCode(...bytes.subarray(start, start + length));

export { latin1, viewOf };
