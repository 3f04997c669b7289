import { getPersonKey, type Person } from '@rondo/football-rules/team';

/** Returns a function that finds the roster member whom a line-up entry stands for. */
export function createMemberLookup<Member extends Person>(members: Member[]): (person: Person) => Member | undefined {
  const membersByKey = new Map(members.map(member => [getPersonKey(member), member]));
  // A roster from release 0.1.0 can hold two names with one key, such as José and Jose.
  const guestsByName = new Map(members.flatMap(member => (member.guestName ? [[member.guestName, member]] : [])));
  return person => guestsByName.get(person.guestName ?? '') ?? membersByKey.get(getPersonKey(person));
}
