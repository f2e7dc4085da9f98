import smpp from 'smpp';

const GSM_ALPHABET = {
  encoding: smpp.encodings.ASCII,
  dataCoding: 0,
  singleByteLimit: 160,
  segmentByteLimit: 153,
};
const UCS2_ALPHABET = {
  encoding: smpp.encodings.UCS2,
  dataCoding: 8,
  singleByteLimit: 140,
  segmentByteLimit: 134,
};

interface EncodedMessage {
  /** SMPP's `data_coding`. */
  dataCoding: number;
  /** If there are several, each leaves room for a concatenation header. */
  segments: Buffer[];
}

/** Encodes `text` as SMS segments, without splitting a GSM escape sequence or a surrogate pair. */
export function encodeSegments(text: string): EncodedMessage {
  const alphabet = GSM_ALPHABET.encoding.match(text) ? GSM_ALPHABET : UCS2_ALPHABET;
  const {encoding, dataCoding, singleByteLimit, segmentByteLimit} = alphabet;
  const bytes = encoding.encode(text);
  if (bytes.length <= singleByteLimit) {
    return {dataCoding, segments: [bytes]};
  }

  const segments: Buffer[] = [];
  let startOffset = 0;
  let endOffset = 0;
  for (const character of text) {
    const byteCount = encoding.encode(character).length;
    if (endOffset + byteCount - startOffset > segmentByteLimit) {
      segments.push(bytes.subarray(startOffset, endOffset));
      startOffset = endOffset;
    }
    endOffset += byteCount;
  }
  return {dataCoding, segments: [...segments, bytes.subarray(startOffset)]};
}
