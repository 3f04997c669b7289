import { getCardOrigin, getConnectorLayout } from './bracketLayout';

const metrics = { cardWidth: 100, cardHeight: 80, columnGap: 20, rowGap: 20 };

it('centres a card between the two that lead to it', () => {
  expect(getCardOrigin({ column: 1, row: 1 }, metrics)).toEqual({ x: 120, y: 250 });
});

it('joins the middle of an upper card to the middle of the next card', () => {
  const connector = getConnectorLayout({ column: 0, row: 0 }, metrics, { padding: 0, isLastColumn: false });

  expect(connector).toMatchObject({ x: 100, y: 40, height: 50, path: expect.stringMatching(/^M0 0H.*V50H20$/) });
});

it('joins the middle of a lower card to the middle of the next card', () => {
  const connector = getConnectorLayout({ column: 0, row: 1 }, metrics, { padding: 0, isLastColumn: false });

  expect(connector).toMatchObject({ x: 100, y: 90, height: 50, path: expect.stringMatching(/^M0 50H.*V0H20$/) });
});
