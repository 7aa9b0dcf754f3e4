interface TickRing {
  /** Both coordinates of the centre. */
  center: number;
  innerRadius: number;
  outerRadius: number;
}

/** The 60 positions of a dial, clockwise from the top. */
export const TICK_ANGLES_DEG = Array.from(
  {length: 60},
  (_, index) => index * 6,
);

export function getDialPoint(
  center: number,
  radius: number,
  angleDeg: number,
): {x: number; y: number} {
  const angle = (angleDeg * Math.PI) / 180;
  return {
    x: center + radius * Math.sin(angle),
    y: center - radius * Math.cos(angle),
  };
}

/** Returns one SVG path with a radial line at each of `anglesDeg`. */
export function buildTickPath(
  {center, innerRadius, outerRadius}: TickRing,
  anglesDeg: readonly number[],
): string {
  return anglesDeg
    .map(angleDeg => {
      const from = getDialPoint(center, innerRadius, angleDeg);
      const to = getDialPoint(center, outerRadius, angleDeg);
      return `M${from.x.toFixed(1)} ${from.y.toFixed(1)}L${to.x.toFixed(1)} ${to.y.toFixed(1)}`;
    })
    .join('');
}
