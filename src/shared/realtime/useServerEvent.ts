import {useEffect, useEffectEvent} from 'react';
import type {ServerEvent} from '../api/generated/api.schemas';
import {subscribeToServerEvent, type ServerEventOf} from './realtimeClient';

export function useServerEvent<Type extends ServerEvent['type']>(
  type: Type,
  listener: (event: ServerEventOf<Type>) => void,
): void {
  const handleEvent = useEffectEvent(listener);
  useEffect(() => subscribeToServerEvent(type, event => handleEvent(event)), [type]);
}
