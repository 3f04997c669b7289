export interface BracketMetrics {
  cardWidth: number;
  cardHeight: number;
  columnGap: number;
  rowGap: number;
}

/** `column` counts from the first visible round, and `row` from the top of that column. */
export interface BracketCell {
  column: number;
  row: number;
}

const CORNER_RADIUS = 8;

/** The top left corner of a card. Each card is centred between the two that lead to it. */
export function getCardOrigin({ column, row }: BracketCell, metrics: BracketMetrics): { x: number; y: number } {
  const rowPitch = metrics.cardHeight + metrics.rowGap;
  const span = 2 ** column;
  return { x: column * (metrics.cardWidth + metrics.columnGap), y: (row * span + (span - 1) / 2) * rowPitch };
}

export interface ConnectorLayout {
  x: number;
  y: number;
  width: number;
  height: number;
  /** An SVG path in the connector's own box. */
  path: string;
}

/**
 * The line from a card to the card that its winner plays in, or straight on when `isLastColumn` hides that card.
 * `padding` leaves room for the stroke.
 */
export function getConnectorLayout(
  cell: BracketCell,
  metrics: BracketMetrics,
  { padding, isLastColumn }: { padding: number; isLastColumn: boolean },
): ConnectorLayout {
  const from = getCardOrigin(cell, metrics);
  const to = isLastColumn ? from : getCardOrigin({ column: cell.column + 1, row: Math.floor(cell.row / 2) }, metrics);
  const distance = Math.abs(to.y - from.y);
  const [startY, endY] = to.y > from.y ? [padding, padding + distance] : [padding + distance, padding];
  const bend = Math.sign(endY - startY) * CORNER_RADIUS;
  const middleX = metrics.columnGap / 2;
  const corner = `H${middleX - CORNER_RADIUS}Q${middleX} ${startY} ${middleX} ${startY + bend}`;
  return {
    x: from.x + metrics.cardWidth,
    y: Math.min(from.y, to.y) + metrics.cardHeight / 2 - padding,
    width: metrics.columnGap,
    height: distance + 2 * padding,
    path: `M0 ${startY}${corner}V${endY}H${metrics.columnGap}`,
  };
}
