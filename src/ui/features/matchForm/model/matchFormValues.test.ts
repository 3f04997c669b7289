import { createDefaultValues } from './matchFormValues';

const getDayStart = dayOfMonth => new Date(2027, 0, dayOfMonth).toISOString();

describe('the default kick-off', () => {
  it('is the next quarter hour', () => {
    const now = new Date(2027, 0, 10, 19, 16).getTime();

    expect(createDefaultValues(now).scheduledAt).toEqual(new Date(2027, 0, 10, 19, 30));
  });

  it('has that time of day on a given day', () => {
    const now = new Date(2027, 0, 10, 19, 16).getTime();

    expect(createDefaultValues(now, getDayStart(14)).scheduledAt).toEqual(new Date(2027, 0, 14, 19, 30));
  });

  it('is not in the past when today is given just before midnight', () => {
    const now = new Date(2027, 0, 10, 23, 50).getTime();

    expect(createDefaultValues(now, getDayStart(10)).scheduledAt).toEqual(new Date(2027, 0, 11, 0, 0));
  });
});
