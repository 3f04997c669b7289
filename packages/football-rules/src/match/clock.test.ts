import { formatClockMinute, formatClockTime, formatMinute, getMinutesOutOfContact } from './clock';
import { buildGoal, buildSub, startMatch } from './testing/builders';

describe('match clock', () => {
  it.each([
    [0, 0, "1'"],
    [0, 59, "1'"],
    [44, 59, "45'"],
    [45, 0, "45+1'"],
    [51, 30, "45+7'"],
  ])('shows %i:%i of the first half as %s', (minutes, seconds, expectedLabel) => {
    const match = startMatch();
    match.advanceClock(minutes, seconds);

    expect(formatClockMinute(match.state, match.now)).toBe(expectedLabel);
  });

  it.each([46, 55])("shows 45+2' at %i:30 with 2 minutes added", minutes => {
    const match = startMatch();
    match.apply({ kind: 'setAddedTime', addedMinutes: 2 });
    match.advanceClock(minutes, 30);

    expect(formatClockMinute(match.state, match.now)).toBe("45+2'");
  });

  it("restarts at 46' after a first half of 47:26, and reaches 90+1' at 45:10", () => {
    const match = startMatch();
    match.advanceClock(47, 26);
    match.apply({ kind: 'endFirstHalf' });
    match.advanceClock(15);
    match.apply({ kind: 'startSecondHalf' });

    expect(formatClockMinute(match.state, match.now)).toBe("46'");
    match.advanceClock(45, 10);
    expect(formatClockMinute(match.state, match.now)).toBe("90+1'");
    expect(formatClockTime(match.state, match.now)).toBe('90:10');
  });

  it('excludes the time spent paused', () => {
    const match = startMatch();
    match.advanceClock(10);
    match.apply({ kind: 'pauseClock' });
    match.advanceClock(5);
    match.apply({ kind: 'resumeClock' });
    match.advanceClock(2, 5);

    expect(formatClockTime(match.state, match.now)).toBe('12:05');
  });

  it('ignores a resume while the clock is running', () => {
    const match = startMatch();
    match.advanceClock(10);
    match.apply({ kind: 'resumeClock' });

    expect(formatClockTime(match.state, match.now)).toBe('10:00');
  });

  it('resumes as if uninterrupted when the end of the half is undone', () => {
    const match = startMatch();
    match.advanceClock(20);
    const halfTimeId = match.apply({ kind: 'endFirstHalf' });
    match.advanceClock(1, 30);
    match.apply({ kind: 'undoEvent', targetEventId: halfTimeId });

    expect(match.state.status).toBe('live');
    expect(formatClockTime(match.state, match.now)).toBe('21:30');
  });

  it('does not run backwards when the phone clock is behind the kick-off', () => {
    const match = startMatch();

    expect(formatClockTime(match.state, match.now - 5000)).toBe('00:00');
  });

  it('stamps an event with the minute that the clock shows', () => {
    const match = startMatch({ halfMinutes: 25 });
    match.advanceClock(25, 20);

    expect(formatMinute(match.getEvent(match.apply(buildGoal('home', 'h5'))))).toBe("25+1'");
  });

  it('stamps a half-time substitution with the first minute of the second half', () => {
    const match = startMatch();
    match.apply({ kind: 'endFirstHalf' });

    expect(formatMinute(match.getEvent(match.apply(buildSub('home', 'h5', 'h6'))))).toBe("46'");
  });

  it('reports a recorder as out of contact after 3 minutes', () => {
    expect(getMinutesOutOfContact(0, 179_999)).toBeNull();
    expect(getMinutesOutOfContact(0, 250_000)).toBe(4);
  });
});
