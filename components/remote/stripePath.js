const STRIPE_WIDTH = 28;

/** The horizontal distance after which a pattern at 45 degrees repeats. */
export const STRIPE_PERIOD = 2 * STRIPE_WIDTH * Math.SQRT2;

/** Returns an SVG path of every second stripe across a `width` by `height` area. */
export function createStripePath(width, height) {
  const stripeCount = Math.ceil((width + height) / STRIPE_PERIOD) + 1;
  const halfPeriod = STRIPE_PERIOD / 2;
  const createStripe = (_, index) =>
    `M${index * STRIPE_PERIOD} 0h${halfPeriod}l${-height} ${height}h${-halfPeriod}z`;
  return Array.from({ length: stripeCount }, createStripe).join("");
}
