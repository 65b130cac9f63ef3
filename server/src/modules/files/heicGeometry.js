import { range, zipObject } from 'es-toolkit';

// The stored edges that end up on the left and at the top, and the sharp operations that move them.
const ORIENTATIONS_BY_EDGES = {
  'left,top': { isMirrored: false, clockwiseDegrees: 0 },
  'bottom,left': { isMirrored: false, clockwiseDegrees: 90 },
  'right,bottom': { isMirrored: false, clockwiseDegrees: 180 },
  'top,right': { isMirrored: false, clockwiseDegrees: 270 },
  'right,top': { isMirrored: true, clockwiseDegrees: 0 },
  'bottom,right': { isMirrored: true, clockwiseDegrees: 90 },
  'left,bottom': { isMirrored: true, clockwiseDegrees: 180 },
  'top,left': { isMirrored: true, clockwiseDegrees: 270 },
};

/**
 * Reduces `transforms`, which come in any order, to a crop of the stored image, then a horizontal
 * mirror, then a rotation.
 */
export function combineTransforms(transforms, { width, height }) {
  // The stored edges that are displayed on the left, at the top, on the right and at the bottom.
  let edges = ['left', 'top', 'right', 'bottom'];
  let margins = { left: 0, top: 0, right: 0, bottom: 0 };
  for (const transform of transforms) {
    if (transform.type === 'rotation') {
      const turnCount = transform.counterclockwiseDegrees / 90;
      edges = [...edges.slice(turnCount), ...edges.slice(0, turnCount)];
    } else if (transform.type === 'mirror') {
      const [left, top, right, bottom] = edges;
      edges =
        transform.direction === 'horizontal'
          ? [right, top, left, bottom]
          : [left, bottom, right, top];
    } else {
      margins = zipObject(edges, transform.margins);
    }
  }

  const crop = {
    left: margins.left,
    top: margins.top,
    width: width - margins.left - margins.right,
    height: height - margins.top - margins.bottom,
  };
  return { crop, ...ORIENTATIONS_BY_EDGES[edges.slice(0, 2).join()] };
}

/**
 * Along one axis, returns the visible part of each tile and its position in the output.
 * Adjacent tiles round the same boundary, so they leave no gap and do not overlap.
 */
export function computeTileSpans({ tileCount, tileSize, cropStart, cropSize, outputSize }) {
  const scalePosition = (position) => Math.round(((position - cropStart) * outputSize) / cropSize);
  const spans = range(tileCount).map((index) => {
    const tileStart = index * tileSize;
    const start = Math.max(tileStart, cropStart);
    const end = Math.min(tileStart + tileSize, cropStart + cropSize);
    return {
      index,
      source: { start: start - tileStart, size: end - start },
      output: { start: scalePosition(start), size: scalePosition(end) - scalePosition(start) },
    };
  });
  return spans.filter((span) => span.output.size > 0);
}
