/** Returns the part of a guest's name that people outside the guest's team or match may see. */
export function getFirstName(guestName: string): string {
  return guestName.split(' ', 1).join('');
}
