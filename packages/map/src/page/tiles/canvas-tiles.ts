import { GridLayer, type Coords, type LeafletEventHandlerFn } from 'leaflet';
import { BOX, TILE_SIZE } from '../extent';
import type { Palette } from '../palette';
import { paintGround } from './ground';
import { paintRoads } from './roads';

export class CanvasTiles extends GridLayer {
  constructor(private palette: Palette) {
    super({
      bounds: BOX,
      tileSize: TILE_SIZE,
      keepBuffer: 1,
      // Paint during a drag, but not for each zoom that a pinch passes through.
      updateWhenIdle: false,
      updateWhenZooming: false,
    });
    // iOS caps the memory of all canvases together and frees it late.
    this.on('tileunload', ({ tile }) => {
      tile.width = 0;
    });
  }

  /** Leaflet would keep the stretched tiles after a pinch that ends on a whole zoom. */
  override getEvents(): Record<string, LeafletEventHandlerFn> {
    const events = super.getEvents!();
    return { ...events, zoomend: events.viewreset! };
  }

  setPalette(palette: Palette): void {
    if (palette === this.palette) return;
    this.palette = palette;
    this.redraw();
  }

  protected override createTile(tile: Coords): HTMLElement {
    const canvas = document.createElement('canvas');
    canvas.width = canvas.height = Math.round(TILE_SIZE * devicePixelRatio);
    const pen = canvas.getContext('2d')!;
    pen.scale(canvas.width / TILE_SIZE, canvas.height / TILE_SIZE);
    pen.lineCap = pen.lineJoin = 'round';
    paintGround(pen, tile, this.palette);
    paintRoads(pen, tile, this.palette);
    return canvas;
  }
}
