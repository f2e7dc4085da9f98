export function ChatEffects(): null {
  return null;
}
