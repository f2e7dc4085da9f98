import {once} from 'node:events';
import type {AddressInfo} from 'node:net';
import {noop} from 'es-toolkit';
import smpp, {type Pdu, type Session} from 'smpp';
import {onTestFinished, vi} from 'vitest';

/** Starts an SMPP server on loopback for the running test. It accepts everything until a handler is mocked. */
export async function startSmppTestServer() {
  const acceptedPdus: Pdu[] = [];
  const handleBind = vi.fn((pdu: Pdu, session: Session) => {
    session.send(pdu.response());
  });
  const handleSubmit = vi.fn((pdu: Pdu, session: Session) => {
    acceptedPdus.push(pdu);
    session.send(pdu.response({message_id: `message-${acceptedPdus.length}`}));
  });
  const smppServer = smpp.createServer(session => {
    session.on('error', noop);
    session.on('bind_transmitter', (pdu: Pdu) => handleBind(pdu, session));
    session.on('submit_sm', (pdu: Pdu) => handleSubmit(pdu, session));
    session.on('unbind', (pdu: Pdu) => session.send(pdu.response()));
  });
  await once(smppServer.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    smppServer.sessions.forEach(session => session.destroy());
    smppServer.close();
  });

  const {port} = smppServer.address() as AddressInfo;
  return {
    url: `smpp://runboard:p%40ss@127.0.0.1:${port}`,
    sessions: smppServer.sessions,
    acceptedPdus,
    handleBind,
    handleSubmit,
  };
}

export function respondWithStatus(commandStatus: number) {
  return (pdu: Pdu, session: Session) => {
    session.send(pdu.response({command_status: commandStatus}));
  };
}
