import type {PduFields} from 'smpp';
import {normalizePhone} from '../../lib/phone.ts';
import {encodeSegments} from './encodeSegments.ts';

const TON_INTERNATIONAL = 1;
const TON_ALPHANUMERIC = 5;
const NPI_UNKNOWN = 0;
const NPI_E164 = 1;
const ESM_CLASS_USER_DATA_HEADER = 0x40;
/** 3GPP TS 23.040: header length, element "concatenated message, 8-bit reference", element length. */
const CONCATENATION_PREFIX = [0x05, 0x00, 0x03];

interface OutgoingMessage {
  /** A phone number or an alphanumeric sender id. */
  sender: string;
  to: string;
  body: string;
  /** From 0 to 255. The handset joins the segments that share it. */
  reference: number;
}

/** Returns the fields of one `submit_sm` per segment. */
export function buildSubmissions({sender, to, body, reference}: OutgoingMessage): PduFields[] {
  const {dataCoding, segments} = encodeSegments(body);
  const senderNumber = normalizePhone(sender)?.replace('+', '');
  const commonFields = {
    source_addr: senderNumber ?? sender,
    source_addr_ton: senderNumber ? TON_INTERNATIONAL : TON_ALPHANUMERIC,
    source_addr_npi: senderNumber ? NPI_E164 : NPI_UNKNOWN,
    destination_addr: to.replace('+', ''),
    dest_addr_ton: TON_INTERNATIONAL,
    dest_addr_npi: NPI_E164,
    data_coding: dataCoding,
  };
  if (segments.length === 1) {
    return [{...commonFields, short_message: segments[0]}];
  }
  return segments.map((segment, index) => ({
    ...commonFields,
    esm_class: ESM_CLASS_USER_DATA_HEADER,
    short_message: Buffer.from([
      ...CONCATENATION_PREFIX,
      reference,
      segments.length,
      index + 1,
      ...segment,
    ]),
  }));
}
