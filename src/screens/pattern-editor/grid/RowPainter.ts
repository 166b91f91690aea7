import {
  createPicture,
  type SkCanvas,
  type SkFont,
  Skia,
  type SkPaint,
  type SkPicture,
  type SkTypeface,
} from '@shopify/react-native-skia';

import { formatTwoDigits } from '../../../core/common/formatting';
import {
  formatCellEffect,
  formatCellNote,
  formatCellSample,
} from '../../../core/mod-format/formatCell';
import {
  type Cell,
  hasEffect,
  type Row,
  ROW_COUNT,
  ROWS_PER_BEAT,
} from '../../../core/mod-format/Module';
import type { ColorName, Palette } from '../../../theme/palettes';
import { getEffectDefinition } from '../effects/effectCatalog';
import { createPaint } from './createPaint';
import type { GridMetrics } from './gridMetrics';

/** JetBrains Mono's cap height, as a fraction of the font size. */
const CAP_HEIGHT_RATIO = 0.73;

/** Records the grid's text. Rows are immutable, so an edit records only the rows it replaced. */
export class RowPainter {
  private readonly font: SkFont;
  private readonly baseline: number;
  private readonly paintByColorName: Partial<Record<ColorName, SkPaint>> = {};
  private readonly pictureByRow = new WeakMap<Row, SkPicture>();
  /** Shared by the rows, since each new recorder counts as 1 MB for the garbage collector. */
  private readonly recorder = Skia.PictureRecorder();

  constructor(
    private readonly metrics: GridMetrics,
    private readonly palette: Palette,
    typeface: SkTypeface,
  ) {
    this.font = Skia.Font(typeface, metrics.fontSize);
    this.font.setLinearMetrics(true);
    this.baseline = Math.round((metrics.rowHeight + metrics.fontSize * CAP_HEIGHT_RATIO) / 2);
  }

  getRowPicture(row: Row): SkPicture {
    let picture = this.pictureByRow.get(row);
    if (!picture) {
      const { channelWidth, rowHeight } = this.metrics;
      const bounds = { x: 0, y: 0, width: row.length * channelWidth, height: rowHeight };
      const canvas = this.recorder.beginRecording(bounds);
      row.forEach((cell, index) => this.drawCell(canvas, cell, index * channelWidth));
      picture = this.recorder.finishRecordingAsPicture();
      this.pictureByRow.set(row, picture);
    }
    return picture;
  }

  createRowNumbersPicture(): SkPicture {
    const { gutterWidth, characterWidth, rowHeight } = this.metrics;
    return createPicture((canvas) => {
      for (let rowIndex = 0; rowIndex < ROW_COUNT; rowIndex++) {
        const colorName = rowIndex % ROWS_PER_BEAT === 0 ? 'text' : 'textMuted';
        this.drawText(
          canvas,
          formatTwoDigits(rowIndex),
          gutterWidth / 2 - characterWidth,
          colorName,
        );
        canvas.translate(0, rowHeight);
      }
    });
  }

  private drawCell(canvas: SkCanvas, cell: Cell, left: number): void {
    const { note, sample, effect } = this.metrics.fieldOffsets;
    const noteColor = cell.period === 0 ? 'placeholder' : 'text';
    const sampleColor = cell.sampleNumber === 0 ? 'placeholder' : 'sampleNumber';
    const effectColor = hasEffect(cell) ? getEffectDefinition(cell).color : 'placeholder';
    this.drawText(canvas, formatCellNote(cell), left + note, noteColor);
    this.drawText(canvas, formatCellSample(cell), left + sample, sampleColor);
    this.drawText(canvas, formatCellEffect(cell), left + effect, effectColor);
  }

  private drawText(canvas: SkCanvas, text: string, x: number, colorName: ColorName): void {
    const paint = (this.paintByColorName[colorName] ??= createPaint(this.palette[colorName]));
    canvas.drawText(text, x, this.baseline, paint, this.font);
  }
}
