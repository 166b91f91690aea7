import {
  createPicture,
  type SkCanvas,
  type SkPaint,
  type SkPicture,
  type SkTypeface,
} from '@shopify/react-native-skia';

import { type Row, ROW_COUNT, ROWS_PER_BAR, ROWS_PER_BEAT } from '../../../core/mod-format/Module';
import type { Palette } from '../../../theme/palettes';
import { createPaint } from './createPaint';
import { getRangeBounds, type GridMetrics } from './gridMetrics';
import type { GridScene } from './gridScene';
import { RowPainter } from './RowPainter';
import { getSelectionHandles, HANDLE_RADIUS } from './selectionHandles';

type PaintName = 'beat' | 'bar' | 'fade' | 'boundary' | 'selection' | 'handle';

/** Records a scene in pattern coordinates, so that scrolling only changes a transform. */
export class GridPainter {
  private readonly rowPainter: RowPainter;
  private readonly rowNumbers: SkPicture;
  private readonly paints: Record<PaintName, SkPaint>;
  private readonly patternHeight: number;

  constructor(
    private readonly metrics: GridMetrics,
    palette: Palette,
    typeface: SkTypeface,
  ) {
    this.rowPainter = new RowPainter(metrics, palette, typeface);
    this.rowNumbers = this.rowPainter.createRowNumbersPicture();
    this.patternHeight = ROW_COUNT * metrics.rowHeight;
    this.paints = {
      beat: createPaint(palette.text, 0.035),
      bar: createPaint(palette.text, 0.06),
      fade: createPaint(palette.surface, 0.68),
      boundary: createPaint(palette.placeholder),
      selection: createPaint(palette.sampleNumber, 0.18),
      handle: createPaint(palette.sampleNumber),
    };
  }

  createCellsPicture({
    pattern,
    previousPattern,
    nextPattern,
    selection,
    mutedChannels,
  }: GridScene): SkPicture {
    const { cursorRowTop, height, rowHeight, channelCount, channelWidth } = this.metrics;
    const rowCountAbove = Math.ceil(cursorRowTop / rowHeight);
    const rowCountBelow = Math.ceil((height - cursorRowTop) / rowHeight);
    const width = channelCount * channelWidth;
    return createPicture((canvas) => {
      this.drawBeatHighlights(canvas, width);
      this.drawRows(canvas, previousPattern?.slice(-rowCountAbove) ?? [], -rowCountAbove);
      this.drawRows(canvas, pattern, 0);
      this.drawRows(canvas, nextPattern?.slice(0, rowCountBelow) ?? [], ROW_COUNT);
      this.fadeMutedChannels(canvas, mutedChannels);
      this.fadeShadowRows(canvas, width);
      if (selection)
        canvas.drawRect(getRangeBounds(this.metrics, selection), this.paints.selection);
    });
  }

  createGutterPicture({ previousPattern, pattern, nextPattern }: GridScene): SkPicture {
    return createPicture((canvas) => {
      this.drawBeatHighlights(canvas, this.metrics.gutterWidth);
      canvas.save();
      canvas.translate(0, -this.patternHeight);
      for (const shownPattern of [previousPattern, pattern, nextPattern]) {
        if (shownPattern) canvas.drawPicture(this.rowNumbers);
        canvas.translate(0, this.patternHeight);
      }
      canvas.restore();
      this.fadeShadowRows(canvas, this.metrics.gutterWidth);
    });
  }

  createHandlesPicture({ selection }: GridScene): SkPicture {
    const handles = selection ? getSelectionHandles(this.metrics, selection) : [];
    return createPicture((canvas) => {
      for (const { center } of handles) {
        canvas.drawCircle(center.x, center.y, HANDLE_RADIUS, this.paints.handle);
      }
    });
  }

  private drawRows(canvas: SkCanvas, rows: readonly Row[], firstRowIndex: number): void {
    const { rowHeight } = this.metrics;
    canvas.save();
    canvas.translate(0, firstRowIndex * rowHeight);
    for (const row of rows) {
      canvas.drawPicture(this.rowPainter.getRowPicture(row));
      canvas.translate(0, rowHeight);
    }
    canvas.restore();
  }

  private drawBeatHighlights(canvas: SkCanvas, width: number): void {
    const height = this.metrics.rowHeight;
    for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex += ROWS_PER_BEAT) {
      const paint = rowIndex % ROWS_PER_BAR === 0 ? this.paints.bar : this.paints.beat;
      canvas.drawRect({ x: 0, y: rowIndex * height, width, height }, paint);
    }
  }

  private fadeShadowRows(canvas: SkCanvas, width: number): void {
    const height = this.patternHeight;
    canvas.drawRect({ x: 0, y: -height, width, height }, this.paints.fade);
    canvas.drawRect({ x: 0, y: height, width, height }, this.paints.fade);
    canvas.drawRect({ x: 0, y: -1, width, height: 1 }, this.paints.boundary);
    canvas.drawRect({ x: 0, y: height, width, height: 1 }, this.paints.boundary);
  }

  private fadeMutedChannels(canvas: SkCanvas, mutedChannels: readonly boolean[]): void {
    const width = this.metrics.channelWidth;
    mutedChannels.forEach((isMuted, channelIndex) => {
      if (!isMuted) return;
      const column = {
        x: channelIndex * width,
        y: -this.patternHeight,
        width,
        height: 3 * this.patternHeight,
      };
      canvas.drawRect(column, this.paints.fade);
    });
  }
}
