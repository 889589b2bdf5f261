import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex } from '@noble/hashes/utils.js';
import base64 from 'base64-js';

const encoder = new TextEncoder();
const decoder = new TextDecoder();

const toBytes = (text) => encoder.encode(text);
const toText = (bytes) => decoder.decode(bytes);

// Each hash and signature starts with a fixed label, so nothing made for one purpose is valid for another.
const labelled = (purpose, parts) => toBytes(`household/v1/${purpose}\n${JSON.stringify(parts)}`);

const digest = (purpose, ...parts) => sha256(labelled(purpose, parts));

const deriveId = (purpose, ...parts) => bytesToHex(digest(purpose, ...parts).subarray(0, 16));

const { fromByteArray: toBase64, toByteArray: fromBase64 } = base64;

export { bytesToHex as toHex, deriveId, digest, fromBase64, labelled, toBase64, toBytes, toText };
