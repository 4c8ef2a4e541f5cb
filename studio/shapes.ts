export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
  fill: string,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return `<circle cx="${x}" cy="${y}" r="${radius}" fill="${fill}"/>`;
}

export function fillPath(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function strokePath(path: string, stroke: string, width = 5): string {
  const attributes = `stroke="${stroke}" stroke-width="${width}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<path d="${path}" fill="none" ${attributes}/>`;
}

export function applyTransform(transform: string, ...children: string[]): string {
  return `<g transform="${transform}">${children.join('')}</g>`;
}

export function applyOpacity(opacity: number, ...children: string[]): string {
  return `<g opacity="${opacity}">${children.join('')}</g>`;
}

/** Fills a 360-wide view box below a wavy edge at `y`. `offsetX` shifts the edge to the left. */
export function drawWave(y: number, offsetX: number, fill: string): string {
  return fillPath(`M${-offsetX} ${y}q60-18 120 0t120 0 120 0 120 0 120 0V640H${-offsetX}z`, fill);
}
