import {useEffect} from 'react';
import {useOutboxDelivery} from '@/entities/outbox/useOutboxDelivery';
import {clearDrafts} from '../model/draftStore';
import {useChatEvents} from '../model/useChatEvents';

export function ChatEffects(): null {
  useChatEvents();
  useOutboxDelivery();
  useEffect(() => clearDrafts, []);
  return null;
}
