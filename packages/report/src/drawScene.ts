import type { Ink, Scene } from '@asthma-diary/core/chart/scene';
import { inks, type Sheet } from './sheet';

/** Pale bands and dark marks, so that a black-and-white copy still reads. */
export const colours: Record<Ink, string> = {
  ...inks,
  surface: '#FFFFFF',
  accent: '#0B5FA5',
  greenText: '#08614B',
  greenMark: '#08614B',
  greenBand: '#EEF9F5',
  yellowText: '#6B4A00',
  yellowMark: '#B07F00',
  yellowBand: '#FFF6D8',
  redText: '#A3161B',
  redMark: '#A3161B',
  redBand: '#FBDDDA',
};

export function drawScene(sheet: Sheet, scene: Scene, left = sheet.left): void {
  const { doc } = sheet;
  doc.save().translate(left, sheet.y).lineJoin('round');
  for (const shape of scene.shapes) {
    if (shape.kind === 'label') {
      sheet.write(shape.text, shape.x, shape.y, {
        size: scene.fontSize,
        strong: shape.strong,
        anchor: shape.anchor,
        color: colours[shape.ink],
      });
      continue;
    }
    const { fill, stroke, width = 1, dashed } = shape;
    doc.save().lineWidth(width);
    if (dashed) doc.dash(2.5, { space: 2 });
    if (fill) doc.fillColor(colours[fill]);
    if (stroke) doc.strokeColor(colours[stroke]);
    doc.path(shape.d);
    if (fill && stroke) doc.fillAndStroke();
    else if (fill) doc.fill();
    else doc.stroke();
    doc.restore();
  }
  doc.restore();
  sheet.y += scene.height;
}
