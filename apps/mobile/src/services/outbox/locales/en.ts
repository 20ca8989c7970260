export const en = {
  heldByLock: 'Something that you wrote has not reached us yet. Sign in to send it.',
  unsent_one: '1 item has not been sent yet. Signing out deletes it.',
  unsent_other: '{{count}} items have not been sent yet. Signing out deletes them.',
};
